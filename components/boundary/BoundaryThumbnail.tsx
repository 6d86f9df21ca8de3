import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { BOUNDARY_COLORS } from '@/constants/boundaryTheme'
import { RADII, TONES } from '@/constants/theme'
import { fitCamera, formatPathData, projectPoints } from '@/domain/boundary/viewport'
import type { Coordinate } from '@/domain/records'

const SHAPE_FRACTION = 0.68

interface BoundaryThumbnailProps {
  boundary: Coordinate[]
  size?: number
}

export function BoundaryThumbnail({ boundary, size = 44 }: BoundaryThumbnailProps): ReactNode {
  const shapeSize = size * SHAPE_FRACTION
  const camera = fitCamera(boundary, { width: shapeSize, height: shapeSize })
  const corners = projectPoints(boundary, { ...camera, width: size, height: size })
  return (
    <View aria-hidden testID="boundary-thumbnail" style={styles.tile}>
      <Svg width={size} height={size}>
        <Path
          d={`${formatPathData(corners)}Z`}
          fill={BOUNDARY_COLORS.canvasFill}
          stroke={BOUNDARY_COLORS.canvasStroke}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.tile, backgroundColor: TONES.brand.tint },
})
