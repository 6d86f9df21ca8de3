import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet } from 'react-native'

import { AlertRow } from '@/components/ui/AlertRow'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { SystemSettingsButton } from '@/components/ui/SystemSettingsButton'
import { TONES } from '@/constants/theme'
import { findRecord } from '@/db/records'
import { useAdapters } from '@/hooks/useAdapters'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLedger, useLedgerQuery } from '@/hooks/useLedger'
import type { PhotoSource } from '@/platform/PhotoPicker'
import { pickIdPhoto, removeIdPhoto } from '@/services/sharecroppers/idPhotos'
import { requestConfirmation } from '@/store/useConfirmationStore'

import { MissingRecordScreen } from '../navigation/MissingRecordScreen'

export function IdPhotoScreen({ route }: StaticScreenProps<{ sharecropperId: string }>): ReactNode {
  const { sharecropperId } = route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const ledger = useLedger()
  const adapters = useAdapters()
  const sharecropper = useLedgerQuery((ledger) =>
    findRecord(ledger, 'sharecropper', sharecropperId),
  )
  const { isRunning, runAction } = useAsyncAction(t('photo.failed'))
  const [isCameraDenied, setIsCameraDenied] = useState(false)
  if (sharecropper === null) return <MissingRecordScreen />

  const { name, idPhotoLocalUri } = sharecropper
  const photoUri = idPhotoLocalUri === null ? null : adapters.fileStore.getPhotoUri(idPhotoLocalUri)

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setIsCameraDenied((await pickIdPhoto(ledger, adapters, sharecropperId, source)) === 'denied')
  }

  async function removePhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photo.remove'),
      message: t('photo.removeMessage', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) removeIdPhoto(ledger, adapters, sharecropperId)
  }

  return (
    <Screen
      title={t('photo.title')}
      subtitle={name}
      onBack={navigation.goBack}
      headerActions={
        photoUri !== null && (
          <IconButton
            icon="trash"
            tone={TONES.expense}
            label={t('photo.remove')}
            onPress={() => runAction(removePhoto)}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="image"
            label={t('photo.gallery')}
            isDisabled={isRunning}
            onPress={() => runAction(() => pickPhoto('gallery'))}
          />
          <Button
            icon="camera"
            label={t(photoUri === null ? 'photo.take' : 'photo.retake')}
            isDisabled={isRunning}
            onPress={() => runAction(() => pickPhoto('camera'))}
          />
        </ButtonRow>
      }
    >
      {isCameraDenied && <AlertRow message={t('photo.cameraDenied')} />}
      {isCameraDenied && <SystemSettingsButton />}
      <AlertRow severity="info" icon="lock" message={t('photo.staysOnPhone')} />
      {photoUri === null ? (
        <EmptyState icon="id-card" message={t('photo.empty')} />
      ) : (
        <Image
          role="img"
          alt={t('photo.title')}
          source={{ uri: photoUri }}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 320 },
})
