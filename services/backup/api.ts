import type { BackupServer, HttpResponse } from '@/platform/BackupServer'

const REQUEST_TIMEOUT_MS = 10_000

export class RequestError extends Error {
  constructor(
    message: string,
    /** The HTTP status, or why there is none. */
    readonly status: number | 'timeout' | 'network',
    readonly retryAfterMs = 0,
  ) {
    super(message)
  }
}

export interface ApiClient {
  server: BackupServer
  token?: string
}

function readResponse<Body>(route: string, response: HttpResponse, text: string): Body {
  if (response.status >= 300) {
    const retryAfterMs = 1000 * (Number(response.headers.get('Retry-After')) || 0)
    throw new RequestError(`${route} returned ${response.status}`, response.status, retryAfterMs)
  }
  return JSON.parse(response.status === 204 ? 'null' : text)
}

/** Every failure, including a response that is not JSON, is thrown as a RequestError. */
export async function sendRequest<Body>(
  { server, token }: ApiClient,
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  body?: object,
): Promise<Body> {
  const headers: Record<string, string> = {}
  if (token !== undefined) headers.Authorization = `Bearer ${token}`
  if (body !== undefined) headers['Content-Type'] = 'application/json'

  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    const response = await server.fetch(server.url + path, {
      method,
      headers,
      body: body && JSON.stringify(body),
      signal: controller.signal,
    })
    return readResponse(`${method} ${path}`, response, await response.text())
  } catch (error) {
    if (error instanceof RequestError) throw error
    // expo/fetch does not name an aborted request AbortError, so the signal is checked instead.
    throw new RequestError(
      `${method} ${path} failed: ${String(error)}`,
      controller.signal.aborted ? 'timeout' : 'network',
    )
  } finally {
    clearTimeout(timer)
  }
}
