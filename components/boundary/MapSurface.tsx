import { type ComponentType, type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { listFields } from '@/db/fields'
import { type MapRegion, fitMapRegion, selectMapRegion } from '@/domain/boundary/mapRegion'
import type { Coordinate } from '@/domain/records'
import { useLedgerQuery } from '@/hooks/useLedger'
import type { BoundaryMapProps, BoundaryViewProps } from '@/platform/BoundaryMap'

import { ViewControls } from './ViewControls'

interface MapSurfaceProps extends BoundaryViewProps {
  BoundaryMap: ComponentType<BoundaryMapProps>
  position: Coordinate | null
  initialPosition: Coordinate | null
  isRecording: boolean
}

/** Points the map: it follows a walk, and otherwise stays where the user has put it. */
export function MapSurface({
  BoundaryMap,
  position,
  initialPosition,
  isRecording,
  ...viewProps
}: MapSurfaceProps): ReactNode {
  const { points, onAddPoint, onMovePoint } = viewProps
  const { t } = useTranslation()
  const fields = useLedgerQuery(listFields)
  // Fixed from the start on an existing boundary, so that Clear leaves the field in view.
  const [fixedRegion, setFixedRegion] = useState<MapRegion | null>(() =>
    points.length > 0 ? fitMapRegion(points) : null,
  )
  // The map moves whenever this object changes, so its identity must not depend on the compiler.
  const automaticRegion = useMemo(
    () => selectMapRegion(points, initialPosition, fields),
    [fields, initialPosition, points],
  )
  if (isRecording && fixedRegion !== null) setFixedRegion(null)
  const region = fixedRegion ?? automaticRegion

  return (
    <>
      <View style={StyleSheet.absoluteFill} onTouchStart={() => setFixedRegion(region)}>
        <BoundaryMap
          {...viewProps}
          region={region}
          isPositionShown={position !== null}
          onAddPoint={(point) => {
            setFixedRegion(region)
            onAddPoint(point)
          }}
          onMovePoint={(index, point) => {
            setFixedRegion(region)
            onMovePoint(index, point)
          }}
        />
      </View>
      {!isRecording && (
        <ViewControls>
          {position !== null && (
            <IconButton
              icon="locate-fixed"
              label={t('boundary.showPosition')}
              onPress={() => setFixedRegion(fitMapRegion([position]))}
            />
          )}
          {points.length > 0 && (
            <IconButton
              icon="scan"
              label={t('boundary.fitView')}
              onPress={() => setFixedRegion(fitMapRegion(points))}
            />
          )}
        </ViewControls>
      )}
    </>
  )
}
