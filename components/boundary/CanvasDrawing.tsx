import type { ReactNode } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

import { BOUNDARY_COLORS } from '@/constants/boundaryTheme'
import { COLORS } from '@/constants/theme'
import {
  type CanvasPoint,
  type Viewport,
  formatPathData,
  getGridSpacingM,
  isPointVisible,
  projectPoints,
} from '@/domain/boundary/viewport'
import type { Coordinate } from '@/domain/records'

/** Handles closer than this would hide the line. A point without one can still be dragged. */
const MIN_HANDLE_SPACING = 24

function listGridPositions(anchor: number, spacing: number, length: number): number[] {
  const positions = []
  for (let position = anchor % spacing; position < length; position += spacing) {
    positions.push(position)
  }
  return positions
}

/** The grid passes through `anchor`, so that distances can be counted from the first corner. */
function formatGridPathData(anchor: CanvasPoint, viewport: Viewport): string {
  const { width, height } = viewport
  const spacing = getGridSpacingM(viewport) / viewport.metresPerDp
  return [
    ...listGridPositions(anchor.x, spacing, width).map((x) => `M${x.toFixed(1)} 0V${height}`),
    ...listGridPositions(anchor.y, spacing, height).map((y) => `M0 ${y.toFixed(1)}H${width}`),
  ].join('')
}

function selectHandles(corners: CanvasPoint[], viewport: Viewport): CanvasPoint[] {
  const handles: CanvasPoint[] = []
  for (const { x, y } of corners) {
    const previous = handles.at(-1)
    const isSpaced = !previous || Math.hypot(x - previous.x, y - previous.y) >= MIN_HANDLE_SPACING
    if (isSpaced && isPointVisible({ x, y }, viewport)) handles.push({ x, y })
  }
  return handles
}

interface CanvasDrawingProps {
  corners: CanvasPoint[]
  position: Coordinate | null
  viewport: Viewport
}

export function CanvasDrawing({ corners, position, viewport }: CanvasDrawingProps): ReactNode {
  const positionDot = position && projectPoints([position], viewport)[0]
  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Path
        d={formatGridPathData(corners[0] ?? positionDot ?? { x: 0, y: 0 }, viewport)}
        stroke={BOUNDARY_COLORS.grid}
      />
      {corners.length > 1 && (
        <Path
          d={`${formatPathData(corners)}Z`}
          fill={BOUNDARY_COLORS.canvasFill}
          stroke={BOUNDARY_COLORS.canvasStroke}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      )}
      {selectHandles(corners, viewport).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={6}
          fill={COLORS.card}
          stroke={BOUNDARY_COLORS.canvasStroke}
          strokeWidth={2.5}
        />
      ))}
      {positionDot && (
        <>
          <Circle
            cx={positionDot.x}
            cy={positionDot.y}
            r={22}
            fill={BOUNDARY_COLORS.positionHalo}
          />
          <Circle
            cx={positionDot.x}
            cy={positionDot.y}
            r={9}
            fill={BOUNDARY_COLORS.position}
            stroke={COLORS.card}
            strokeWidth={3}
          />
        </>
      )}
    </Svg>
  )
}
