import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify'

import type { Switches } from './devProtocol'

export type InProcessFetch = (url: string, init?: RequestInit) => Promise<Response>

export interface LoggedRequest {
  method: string
  /** Includes the query string. */
  path: string
  contentType: string | null
  /** The text as sent. */
  body: string | null
}

function createAbortError(): Error {
  return Object.assign(new Error('The request was aborted'), { name: 'AbortError' })
}

/** As on a network, the server still handles a request whose caller has aborted it. */
function rejectOnAbort<Value>(
  pending: Promise<Value>,
  signal?: AbortSignal | null,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createAbortError())
    signal?.addEventListener('abort', handleAbort)
    pending.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort))
  })
}

function convertToResponse({ body, statusCode, headers }: LightMyRequestResponse): Response {
  return new Response(body === '' ? null : body, {
    status: statusCode,
    headers: Object.entries(headers).map(([name, value]): [string, string] => [name, `${value}`]),
  })
}

/** Returns a `fetch` that calls `server` without a socket and appends each call to `requests`. */
export function createInProcessFetch(
  server: FastifyInstance,
  switches: Switches,
  requests: LoggedRequest[],
): InProcessFetch {
  return async (url, { method = 'GET', body = null, signal, ...init } = {}) => {
    if (signal?.aborted) throw createAbortError()
    if (switches.isOffline) throw new TypeError('Network request failed')
    if (body !== null && typeof body !== 'string') throw new Error('init.body must be a string')

    const { pathname, search } = new URL(url, 'http://localhost')
    const path = pathname + search
    const headers = new Headers(init.headers)
    requests.push({ method, path, contentType: headers.get('content-type'), body })

    const response = server.inject({
      method: method as InjectOptions['method'],
      url: path,
      headers: Object.fromEntries(headers),
      body: body ?? undefined,
    })
    return convertToResponse(await rejectOnAbort(response, signal))
  }
}
