import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SIGN_IN_CODE_LENGTH, type Session } from '@/domain/backupProtocol'
import { normalizeDigits } from '@/domain/digits'
import { isEmailAddress } from '@/domain/email'
import {
  isLedgerOfAnotherAccount,
  removeLedgerFromPhone,
  requestSignInCode,
  startSession,
  verifySignInCode,
} from '@/services/backup/account'
import { RequestError } from '@/services/backup/api'

import { useAppContext } from './useAppContext'
import { useAsyncAction } from './useAsyncAction'

type SignInError = 'invalid_email' | 'incomplete_code' | 'invalid_code' | 'too_many' | 'unreachable'

export interface SignIn {
  /** The address that a code was sent to; null until then. */
  codeEmail: string | null
  error: SignInError | null
  isBusy: boolean
  /** Whether the user must now say what happens to another account's ledger. */
  isLedgerChoicePending: boolean
  sendCode: (emailText: string) => void
  verifyCode: (codeText: string) => void
  chooseLedger: (choice: 'copy' | 'remove') => void
  restart: () => void
}

const ERRORS_BY_STATUS: Record<string, SignInError | undefined> = {
  400: 'invalid_email',
  401: 'invalid_code',
  429: 'too_many',
}

export function useSignIn(onSignedIn: () => void): SignIn {
  const { t } = useTranslation()
  const context = useAppContext()
  const { isRunning, runAction } = useAsyncAction(t('backup.signInFailed'))
  const [codeEmail, setCodeEmail] = useState<string | null>(null)
  const [pendingSession, setPendingSession] = useState<Session | null>(null)
  const [error, setError] = useState<SignInError | null>(null)

  function runStep(step: () => Promise<void>): void {
    setError(null)
    void runAction(() =>
      step().catch((cause: unknown) => {
        if (!(cause instanceof RequestError)) throw cause
        setError(ERRORS_BY_STATUS[cause.status] ?? 'unreachable')
      }),
    )
  }

  async function finishSignIn(session: Session, email: string): Promise<void> {
    await startSession(context, session, email)
    void context.runner.runBackup()
    onSignedIn()
  }

  return {
    codeEmail,
    error,
    isBusy: isRunning,
    isLedgerChoicePending: pendingSession !== null,

    sendCode(emailText) {
      const email = normalizeDigits(emailText).trim().toLowerCase()
      if (!isEmailAddress(email)) return setError('invalid_email')
      runStep(async () => {
        await requestSignInCode(context, email)
        setCodeEmail(email)
      })
    },

    verifyCode(codeText) {
      const code = normalizeDigits(codeText).replace(/\D/g, '')
      if (codeEmail === null || code.length !== SIGN_IN_CODE_LENGTH) {
        return setError('incomplete_code')
      }
      runStep(async () => {
        const session = await verifySignInCode(context, codeEmail, code)
        if (isLedgerOfAnotherAccount(context.ledger, session)) setPendingSession(session)
        else await finishSignIn(session, codeEmail)
      })
    },

    chooseLedger(choice) {
      if (pendingSession === null || codeEmail === null) return
      runStep(async () => {
        if (choice === 'remove') await removeLedgerFromPhone(context)
        await finishSignIn(pendingSession, codeEmail)
      })
    },

    restart() {
      setCodeEmail(null)
      setPendingSession(null)
      setError(null)
    },
  }
}
