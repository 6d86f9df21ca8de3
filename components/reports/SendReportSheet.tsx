import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SendPdfSheet } from '@/components/documents/SendPdfSheet'
import { OptionRow } from '@/components/ui/OptionRow'
import { useLedger } from '@/hooks/useLedger'
import { buildReportDocument } from '@/services/documents/reportDocument'
import type { Report } from '@/services/reports'

interface SendReportSheetProps {
  report: Report
  onClose: () => void
}

export function SendReportSheet({ report, onClose }: SendReportSheetProps): ReactNode {
  const { t } = useTranslation()
  const ledger = useLedger()
  const [hasEntries, setHasEntries] = useState(true)
  const [hasBalances, setHasBalances] = useState(true)
  return (
    <SendPdfSheet
      title={t('reports.sendTitle')}
      buildDocument={(language) =>
        buildReportDocument(ledger, report, { hasEntries, hasBalances }, language)
      }
      onClose={onClose}
    >
      <OptionRow
        role="checkbox"
        icon="list"
        label={t('reports.includeEntries')}
        isSelected={hasEntries}
        onPress={() => setHasEntries(!hasEntries)}
      />
      <OptionRow
        role="checkbox"
        icon="users"
        label={t('reports.includeBalances')}
        isSelected={hasBalances}
        onPress={() => setHasBalances(!hasBalances)}
      />
    </SendPdfSheet>
  )
}
