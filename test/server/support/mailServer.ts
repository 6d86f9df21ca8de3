import type { AddressInfo } from 'node:net'
import { text as readText } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

interface ReceivedMail {
  recipients: string[]
  headers: string
  text: string
  code: string | undefined
}

export interface MailServer {
  url: string
  /** Includes the mails that were then refused or left unanswered. */
  mails: ReceivedMail[]
  behavior: 'accept' | 'refuse_connection' | 'refuse_recipient' | 'refuse_message' | 'hang'
  getLatestCode(email: string): string
  close(): Promise<void>
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode })
}

/** Starts a real SMTP server on loopback. */
export async function startMailServer(): Promise<MailServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, respond) {
      const isRefused = mailServer.behavior === 'refuse_connection'
      respond(isRefused ? createSmtpError(421, 'Service not available') : null)
    },
    onRcptTo({ address }, _session, respond) {
      const isRefused = mailServer.behavior === 'refuse_recipient'
      respond(isRefused ? createSmtpError(550, `5.1.1 No mailbox ${address}`) : null)
    },
    async onData(stream, { envelope }, respond) {
      const [headers, base64Body] = (await readText(stream)).split('\r\n\r\n')
      const text = Buffer.from(base64Body, 'base64').toString()
      const recipients = envelope.rcptTo.map(({ address }) => address)
      const code = text.match(/\d{6}/)?.[0]
      mailServer.mails.push({ recipients, headers, text, code })
      if (mailServer.behavior === 'hang') return
      const isRefused = mailServer.behavior === 'refuse_message'
      respond(isRefused ? createSmtpError(554, `5.7.1 "${code}" looks like spam`) : null)
    },
  })
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve))

  const mailServer: MailServer = {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    mails: [],
    behavior: 'accept',
    getLatestCode(email) {
      const code = mailServer.mails.findLast((mail) => mail.recipients.includes(email))?.code
      if (code === undefined) throw new Error(`No code was mailed to ${email}`)
      return code
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  }
  return mailServer
}
