import type { Language } from '../domain/language'

export interface CodeMail {
  email: string
  code: string
  language: Language
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. Otherwise rejects with an `ApiError`. */
  sendCode(mail: CodeMail): Promise<void>
}
