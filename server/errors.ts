import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

import type { ErrorBody } from '../domain/backupProtocol'

/** An expected failure. `code` and `message` go to the client, and only `logDetail` is logged. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly logDetail?: string,
  ) {
    super(message)
  }
}

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error
  const { statusCode = 500 } = error
  if (statusCode === 413) {
    const message = `body must be at most ${request.routeOptions.bodyLimit} bytes`
    return new ApiError(413, 'body_too_large', message)
  }
  if (statusCode === 415) {
    return new ApiError(415, 'unsupported_media_type', 'Content-Type must be application/json')
  }
  if (statusCode < 500) return new ApiError(statusCode, 'invalid_request', error.message)
  return new ApiError(500, 'internal_error', 'The server failed to handle the request')
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, logDetail } = convertToApiError(error, request)
  if (statusCode === 500) request.log.error({ err: error }, code)
  if (logDetail !== undefined) request.log.warn({ detail: logDetail }, code)
  const body: ErrorBody = { error: { code, message } }
  reply.status(statusCode).send(body)
}
