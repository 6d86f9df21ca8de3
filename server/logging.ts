import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify'

export interface LogStream {
  write(line: string): void
}

/** Logs JSON lines that hold nothing a client sent: no URL, header, body or error message. */
export function createLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      // A message can quote a query's parameters, and a stack starts with the message.
      err: ({ name, code, message, stack = '' }: FastifyError) => ({
        type: name,
        code,
        message: '[redacted]',
        stack: stack.includes(message) ? stack.slice(stack.indexOf(message) + message.length) : '',
      }),
    },
  }
}
