import { randomUUID } from 'node:crypto'

import type { Change, ChangePage, Session, UploadResult } from '../../../domain/backupProtocol'

interface ApiResponse<Body = unknown> {
  status: number
  headers: Headers
  body: Body
}

interface CodeInbox {
  getLatestCode(email: string): string
}

export function createEmail(): string {
  return `${randomUUID()}@farm.test`
}

/** Calls the API over HTTP, as a phone does. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly session: Session | null = null,
  ) {}

  /** A string `body` is sent as it is, and any other as JSON. */
  async send<Body>(
    method: string,
    path: string,
    { body, headers }: { body?: unknown; headers?: Record<string, string> } = {},
  ): Promise<ApiResponse<Body>> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.session !== null && { authorization: `Bearer ${this.session.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    })
    const text = await response.text()
    return { status: response.status, headers: response.headers, body: JSON.parse(text || 'null') }
  }

  requestCode(email: string, language?: string): Promise<ApiResponse> {
    return this.send('POST', '/auth/request', { body: { email, language } })
  }

  verifyCode(email: string, code: string): Promise<ApiResponse<Session>> {
    return this.send('POST', '/auth/verify', { body: { email, code } })
  }

  /** Returns a new client that is signed in. */
  async signIn(inbox: CodeInbox, email = createEmail()): Promise<ApiClient> {
    await this.requestCode(email)
    const { status, body } = await this.verifyCode(email, inbox.getLatestCode(email))
    if (status !== 200) throw new Error(`POST /auth/verify answered ${status}`)
    return new ApiClient(this.url, body)
  }

  uploadChanges(changes: Change[]): Promise<ApiResponse<UploadResult>> {
    return this.send('POST', '/sync', { body: { changes } })
  }

  pullPage(query: { cursor?: string; limit?: string } = {}): Promise<ApiResponse<ChangePage>> {
    return this.send('GET', `/sync/all?${new URLSearchParams(query)}`)
  }

  async pullAllChanges(): Promise<Change[]> {
    const changes: Change[] = []
    let cursor = ''
    while (true) {
      const { status, body } = await this.pullPage({ cursor })
      if (status !== 200) throw new Error(`GET /sync/all answered ${status}`)
      changes.push(...body.changes)
      if (!body.hasMore) return changes
      cursor = body.nextCursor
    }
  }
}
