export interface HttpRequest {
  method: string
  headers: Record<string, string>
  body?: string
  signal: AbortSignal
}

export interface HttpResponse {
  status: number
  headers: { get(name: string): string | null }
  text(): Promise<string>
}

export interface BackupServer {
  /** With no trailing slash. */
  url: string
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>
}

/** Returns null, which turns backup off, when `url` is unset or, in a release build, not https. */
export function createBackupServer(
  url: string | undefined,
  isDevelopment: boolean,
): BackupServer | null {
  if (!url || !(isDevelopment || url.startsWith('https://'))) return null
  return {
    url: url.replace(/\/+$/, ''),
    fetch: (requestUrl, request) => fetch(requestUrl, request),
  }
}
