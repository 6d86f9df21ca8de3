import { and, eq, gt, lte, sql } from 'drizzle-orm'

import type { PageQuery, RecordPage, RecordVersion } from '../Store'
import type { Database } from './connections'
import { records } from './schema'

/**
 * Writes the batch with one statement. Taking its sequence numbers locks the account's row until
 * the commit, so an account's batches commit in sequence order and a cursor cannot skip one.
 */
export async function saveRecords(
  database: Database,
  accountId: string,
  versions: RecordVersion[],
): Promise<boolean> {
  const bindColumn = (key: keyof RecordVersion): unknown =>
    sql.param(versions.map((version) => version[key]))

  const { rows } = await database.execute(sql`
    with account as (
      update accounts set last_sequence = last_sequence + ${versions.length}
      where id = ${accountId}
      returning id, last_sequence - ${versions.length} as previous_sequence
    ), saved as (
      insert into records
        (account_id, record_type, record_id, op, payload_json, updated_at_ms, sequence)
      select
        account.id, record_type, record_id, op, payload_json, updated_at_ms,
        previous_sequence + ordinality
      from account, unnest(
        ${bindColumn('recordType')}::text[],
        ${bindColumn('recordId')}::uuid[],
        ${bindColumn('op')}::text[],
        ${bindColumn('payloadJson')}::text[],
        ${bindColumn('updatedAtMs')}::bigint[]
      ) with ordinality as batch (record_type, record_id, op, payload_json, updated_at_ms)
      on conflict (account_id, record_type, record_id) do update set
        op = excluded.op,
        payload_json = excluded.payload_json,
        updated_at_ms = excluded.updated_at_ms,
        sequence = excluded.sequence
      where excluded.updated_at_ms > records.updated_at_ms
    )
    select id from account
  `)
  return rows.length > 0
}

export async function listRecords(
  database: Database,
  accountId: string,
  { afterSequence, maxRowCount, maxBytes }: PageQuery,
): Promise<RecordPage> {
  const inSequenceOrder = sql`(order by sequence rows unbounded preceding)`
  const candidates = database
    .select({
      recordType: records.recordType,
      recordId: records.recordId,
      op: records.op,
      payloadJson: records.payloadJson,
      updatedAtMs: records.updatedAtMs,
      sequence: records.sequence,
      // octet_length reads a stored size, so a payload past `maxBytes` is never loaded.
      totalBytes: sql`sum(octet_length(payload_json)) over ${inSequenceOrder}`.as('total_bytes'),
      hasNext: sql<boolean>`lead(sequence) over ${inSequenceOrder} is not null`.as('has_next'),
    })
    .from(records)
    .where(and(eq(records.accountId, accountId), gt(records.sequence, afterSequence)))
    .orderBy(records.sequence)
    .limit(maxRowCount)
    .as('candidates')

  const rows = await database
    .select()
    .from(candidates)
    .where(lte(candidates.totalBytes, maxBytes))
    .orderBy(candidates.sequence)
  return { records: rows, hasMore: rows.at(-1)?.hasNext ?? false }
}
