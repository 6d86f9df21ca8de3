import type { FastifyInstance } from 'fastify'

import type { Change, ChangePage } from '../../domain/backupProtocol'
import { getSession } from '../auth/sessions'
import type { Store, StoredRecord } from '../Store'

const DEFAULT_PAGE_ROW_COUNT = 500
const MAX_PAGE_ROW_COUNT = 1000
const MAX_PAGE_PAYLOAD_BYTES = 1024 * 1024

const QUERY_SCHEMA = {
  type: 'object',
  properties: {
    // 15 digits always fit a safe integer. An empty value means the default.
    cursor: { type: 'string', pattern: '^[0-9]{0,15}$' },
    limit: { type: 'string', pattern: '^([1-9][0-9]*)?$' },
  },
}

function convertToChange(record: StoredRecord): Change {
  return {
    recordType: record.recordType,
    recordId: record.recordId,
    op: record.op,
    payload: JSON.parse(record.payloadJson),
    updatedAt: new Date(record.updatedAtMs).toISOString(),
  }
}

export function addPullRoute(scope: FastifyInstance, store: Store): void {
  scope.get<{ Querystring: { cursor?: string; limit?: string } }>(
    '/sync/all',
    { schema: { querystring: QUERY_SCHEMA } },
    async (request): Promise<ChangePage> => {
      const { account } = getSession(request)
      const cursor = Number(request.query.cursor || 0)
      const limit = Number(request.query.limit || DEFAULT_PAGE_ROW_COUNT)
      // A cursor that this account has not reached would hide its next writes. Pulling a record
      // twice is harmless, so such a pull starts over.
      const afterSequence = cursor > account.lastSequence ? 0 : cursor

      const { records, hasMore } = await store.listRecords(account.id, {
        afterSequence,
        maxRowCount: Math.min(limit, MAX_PAGE_ROW_COUNT),
        maxBytes: MAX_PAGE_PAYLOAD_BYTES,
      })
      return {
        changes: records.map(convertToChange),
        nextCursor: String(records.at(-1)?.sequence ?? afterSequence),
        hasMore,
      }
    },
  )
}
