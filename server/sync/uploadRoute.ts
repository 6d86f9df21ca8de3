import type { FastifyInstance } from 'fastify'

import {
  type Change,
  MAX_CHANGES_PER_UPLOAD,
  MAX_UPLOAD_BYTES,
  type UploadResult,
} from '../../domain/backupProtocol'
import { createUnauthorizedError, getSession } from '../auth/sessions'
import type { Store } from '../Store'
import { prepareBatch } from './prepareBatch'
import { isUuid } from '../../domain/valueChecks'

/** String formats of the schema below. A validation error quotes the format's name. */
export const CHANGE_FORMATS = {
  snake_case: /^[a-z][a-z\d_]*$/,
  'lower-case-uuid': isUuid,
  // The round trip also refuses a date such as 30 February, which `Date` moves into March.
  'iso-8601-utc-with-milliseconds': (text: string): boolean => new Date(text).toJSON() === text,
}

const BODY_SCHEMA = {
  type: 'object',
  required: ['changes'],
  properties: {
    changes: {
      type: 'array',
      maxItems: MAX_CHANGES_PER_UPLOAD,
      items: {
        type: 'object',
        required: ['recordType', 'recordId', 'op', 'payload', 'updatedAt'],
        properties: {
          recordType: { type: 'string', maxLength: 64, format: 'snake_case' },
          recordId: { type: 'string', format: 'lower-case-uuid' },
          op: { enum: ['upsert', 'delete'] },
          payload: { type: 'object' },
          updatedAt: { type: 'string', format: 'iso-8601-utc-with-milliseconds' },
        },
      },
    },
  },
}

export function addUploadRoute(scope: FastifyInstance, store: Store): void {
  scope.post<{ Body: { changes: Change[] } }>(
    '/sync',
    { schema: { body: BODY_SCHEMA }, bodyLimit: MAX_UPLOAD_BYTES },
    async (request): Promise<UploadResult> => {
      const { versions, result } = prepareBatch(request.body.changes)
      const isSaved = await store.saveRecords(getSession(request).account.id, versions)
      // The account was deleted after this request's token was checked.
      if (!isSaved) throw createUnauthorizedError()
      return result
    },
  )
}
