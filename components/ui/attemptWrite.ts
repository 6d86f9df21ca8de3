import { i18n } from '@/locales/i18n'
import { showErrorToast } from '@/store/useToastStore'

type WriteOutcome<Result> = { isWritten: true; result: Result } | { isWritten: false }

/** Runs a ledger write. A failure is shown to the user instead of being thrown. */
export function attemptWrite<Result>(write: () => Result): WriteOutcome<Result> {
  try {
    return { isWritten: true, result: write() }
  } catch (error) {
    console.warn('Ledger write failed', error)
    showErrorToast(i18n.t('errors.saveFailed'))
    return { isWritten: false }
  }
}
