import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { playHaptic } from '@/components/ui/haptics'
import { layout } from '@/components/ui/layout'
import { COLORS, RADII, SHADOWS, SPACING } from '@/constants/theme'
import { isSketch } from '@/domain/boundary/coordinates'
import { addDrawnPoint, movePoint } from '@/domain/boundary/draft'
import { useAdapters } from '@/hooks/useAdapters'
import type { BoundaryEditor } from '@/hooks/useBoundaryEditor'
import { useMapChoice } from '@/hooks/useMapChoice'
import type { BoundaryViewProps } from '@/platform/BoundaryMap'

import { BoundaryCanvas } from './BoundaryCanvas'
import { MapSurface } from './MapSurface'

/** A worse fix comes from a mobile tower, and could put a drawing in another village. */
const MAX_POSITION_ACCURACY_M = 100

/** Shows the boundary on the map where that is possible and chosen, and on the canvas otherwise. */
export function BoundarySurface({ editor }: { editor: BoundaryEditor }): ReactNode {
  const { draft, mode, latestFix, initialPosition, isRecording, applyEdit } = editor
  const { points } = draft
  const { t } = useTranslation()
  const { BoundaryMap } = useAdapters()
  const { isOnline, isMapChosen, chooseMap } = useMapChoice()
  const isMapAvailable = BoundaryMap !== null && isOnline && !isSketch(points)
  const position =
    latestFix && latestFix.accuracyM <= MAX_POSITION_ACCURACY_M ? latestFix.coordinate : null
  const isSketching = points.length === 0 ? position === null : isSketch(points)
  const viewProps: BoundaryViewProps = {
    label: t('boundary.surfaceLabel'),
    points,
    isEditable: mode === 'draw',
    onAddPoint: (point) => {
      playHaptic('selection')
      applyEdit((currentDraft) => addDrawnPoint(currentDraft, point))
    },
    onMovePoint: (index, point) =>
      applyEdit((currentDraft) => movePoint(currentDraft, index, point)),
  }

  return (
    <View style={[layout.card, styles.frame]}>
      {isMapAvailable && isMapChosen ? (
        <MapSurface
          {...viewProps}
          BoundaryMap={BoundaryMap}
          position={position}
          initialPosition={initialPosition}
          isRecording={isRecording}
        />
      ) : (
        // The key resets the camera for a walk, and between a sketch and a real location.
        <BoundaryCanvas key={`${isRecording}/${isSketching}`} {...viewProps} position={position} />
      )}
      {isMapAvailable && (
        <View style={styles.switchButton}>
          <Button
            variant="text"
            icon={isMapChosen ? 'grid-3x3' : 'map'}
            label={isMapChosen ? t('boundary.showGrid') : t('boundary.showMap')}
            onPress={() => chooseMap(!isMapChosen)}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.mint },
  switchButton: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
    boxShadow: SHADOWS.card,
  },
})
