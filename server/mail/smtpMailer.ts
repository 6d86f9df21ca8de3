import { createTransport } from 'nodemailer'

import { ApiError } from '../errors'
import { isLoopbackHost } from '../hosts'
import type { Mailer } from '../Mailer'
import { composeCodeMail } from './codeMailText'

/** For the whole SMTP exchange. The phone waits 10 s for the answer. */
const SEND_TIMEOUT_MS = 6000
/** RFC 3463: bad destination mailbox, system or syntax. Other refusals are the operator's to fix. */
const BAD_RECIPIENT_STATUS = /^5\d\d[ -]5\.1\.[123]\b/

interface SmtpError {
  code?: string
  response?: string
  responseCode?: number
}

/** Logs only the codes of the failure, because a mail server's reply can quote the mail. */
function convertSmtpError({ code, response = '', responseCode }: SmtpError): ApiError {
  const logDetail = [code, responseCode].join(' ').trim()
  return BAD_RECIPIENT_STATUS.test(response)
    ? new ApiError(400, 'invalid_email', 'The mail server refused body/email', logDetail)
    : new ApiError(503, 'mail_unavailable', 'The mail server is unavailable', logDetail)
}

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer & { close(): void } {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackHost(new URL(smtpUrl).hostname),
  })

  return {
    async sendCode({ email, code, language }) {
      try {
        await transport.sendMail({
          from: mailFrom,
          // An object, because Nodemailer parses a string as a list of addresses.
          to: { name: '', address: email },
          ...composeCodeMail(code, language),
          headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
          textEncoding: 'base64',
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        })
      } catch (error) {
        throw convertSmtpError(error as SmtpError)
      }
    },
    close: () => transport.close(),
  }
}
