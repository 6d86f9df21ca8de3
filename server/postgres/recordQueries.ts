import { type SQL, sql } from 'drizzle-orm'

import type { PageQuery, RecordPage, RecordVersion, StoredRecord } from '../Store'
import type { Database } from './connections'

interface PageRow extends StoredRecord, Record<string, unknown> {
  hasNext: boolean
}

/**
 * Writes the batch with one statement. Taking its sequence numbers locks the account's row until
 * the commit, so an account's batches commit in sequence order and a cursor cannot skip one.
 */
export async function saveRecords(
  database: Database,
  accountId: string,
  versions: RecordVersion[],
): Promise<boolean> {
  // A column travels as lines of text, because an array literal would escape every quote of every
  // payload. No value has a line break: JSON text escapes it, and the other columns are validated.
  const bindColumn = (key: keyof RecordVersion): SQL =>
    sql`string_to_array(${versions.map((version) => version[key]).join('\n')}, chr(10))`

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
        ${bindColumn('recordType')},
        ${bindColumn('recordId')}::uuid[],
        ${bindColumn('op')},
        ${bindColumn('payloadJson')},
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
  // octet_length reads a stored size, so a payload past `maxBytes` is never loaded.
  // The limit is a subquery so that the planner always walks the index. With a constant limit above
  // its row estimate, it sorts all the remaining records of a large account for every page.
  // The driver returns float8 as a number, and bigint as a string.
  const { rows } = await database.execute<PageRow>(sql`
    with candidates as (
      select
        *,
        sum(octet_length(payload_json)) over in_order as total_bytes,
        lead(sequence) over in_order is not null as has_next
      from records
      where account_id = ${accountId} and sequence > ${afterSequence}
      window in_order as (order by sequence rows unbounded preceding)
      order by sequence
      limit (select ${maxRowCount}::integer)
    )
    select
      record_type as "recordType",
      record_id as "recordId",
      op,
      payload_json as "payloadJson",
      updated_at_ms::float8 as "updatedAtMs",
      sequence::float8,
      has_next as "hasNext"
    from candidates
    where total_bytes <= ${maxBytes}
    order by candidates.sequence
  `)
  return { records: rows, hasMore: rows.at(-1)?.hasNext ?? false }
}
