import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { SKETCH_ORIGIN } from '@/domain/boundary/coordinates'
import {
  type Camera,
  type CanvasSize,
  DEFAULT_METRES_PER_DP,
  fitCamera,
  projectPoints,
  zoomCamera,
} from '@/domain/boundary/viewport'
import type { Coordinate } from '@/domain/records'
import type { BoundaryViewProps } from '@/platform/BoundaryMap'

import { CanvasDrawing } from './CanvasDrawing'
import { EdgeLengths, ScaleBar } from './CanvasLabels'
import { useCanvasGestures } from './useCanvasGestures'
import { ViewControls } from './ViewControls'

const SIZE_BEFORE_LAYOUT: CanvasSize = { width: 328, height: 280 }
/** The part of the canvas that a fitted boundary takes, which keeps it clear of the buttons. */
const FITTED_FRACTION = { width: 0.62, height: 0.72 }
const ZOOM_FACTOR = 2

interface BoundaryCanvasProps extends BoundaryViewProps {
  position: Coordinate | null
}

/** A scaled grid that serves both modes when there is no map. */
export function BoundaryCanvas({ label, position, ...editProps }: BoundaryCanvasProps): ReactNode {
  const { points, isEditable } = editProps
  const { t } = useTranslation()
  const [{ width, height }, setSize] = useState(SIZE_BEFORE_LAYOUT)
  const [fixedCamera, setFixedCamera] = useState<Camera | null>(null)
  const camera =
    fixedCamera ??
    fitCamera(
      points.length > 0 ? points : [position ?? SKETCH_ORIGIN],
      { width: width * FITTED_FRACTION.width, height: height * FITTED_FRACTION.height },
      DEFAULT_METRES_PER_DP,
    )
  const viewport = { ...camera, width, height }
  const { responderProps, draggedCorner } = useCanvasGestures({
    ...editProps,
    viewport,
    onCameraChange: setFixedCamera,
  })
  const corners = projectPoints(
    points.map((point, index) => (index === draggedCorner?.index ? draggedCorner.point : point)),
    viewport,
  )

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.width > 0 && layout.height > 0) setSize(layout)
        }}
        {...responderProps}
      >
        {/* A touch's location is relative to the view that it hits, so no child may be hit. */}
        <View style={styles.content}>
          <CanvasDrawing corners={corners} position={position} viewport={viewport} />
          {isEditable && <EdgeLengths corners={corners} viewport={viewport} />}
          <ScaleBar viewport={viewport} />
        </View>
      </View>
      <ViewControls>
        <IconButton
          icon="plus"
          label={t('boundary.zoomIn')}
          onPress={() => setFixedCamera(zoomCamera(camera, ZOOM_FACTOR))}
        />
        <IconButton
          icon="minus"
          label={t('boundary.zoomOut')}
          onPress={() => setFixedCamera(zoomCamera(camera, 1 / ZOOM_FACTOR))}
        />
        <IconButton
          icon="scan"
          label={t('boundary.fitView')}
          onPress={() => setFixedCamera(null)}
        />
      </ViewControls>
    </>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'none', userSelect: 'none' },
})
