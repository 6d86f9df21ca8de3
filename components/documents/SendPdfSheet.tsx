import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import type { Language } from '@/domain/language'
import { useAdapters } from '@/hooks/useAdapters'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import type { PrintableDocument } from '@/services/documents/layout'
import { shareDocument } from '@/services/documents/sharing'
import { useSettingsStore } from '@/store/useSettingsStore'

import { LanguageChoice } from './LanguageChoice'

interface SendPdfSheetProps {
  title: string
  buildDocument: (language: Language) => PrintableDocument
  onClose: () => void
  /** Further options of the document. */
  children?: ReactNode
}

/** Asks for the recipient's language, then makes the PDF and opens the share sheet. */
export function SendPdfSheet({
  title,
  buildDocument,
  onClose,
  children,
}: SendPdfSheetProps): ReactNode {
  const { t } = useTranslation()
  const adapters = useAdapters()
  const [language, setLanguage] = useState(useSettingsStore((settings) => settings.language))
  const { isRunning, runAction } = useAsyncAction(t('documents.failed'))

  async function sendDocument(): Promise<void> {
    await shareDocument(adapters, buildDocument(language))
    onClose()
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon="share-2"
          label={t(isRunning ? 'documents.making' : 'documents.send')}
          isBusy={isRunning}
          onPress={() => runAction(sendDocument)}
        />
      }
    >
      <LanguageChoice value={language} onChange={setLanguage} />
      {children}
    </Sheet>
  )
}
