import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'

import type { SignInCode } from '../Store'

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  lastSequence: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('sessions_account_id_index').on(table.accountId)],
)

/** One row per address, so that one row lock guards its quotas and attempt counts. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codes: jsonb().$type<SignInCode[]>().notNull(),
  lastRequestedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})

export const records = pgTable(
  'records',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    // Text, because jsonb refuses the escapes of U+0000 and of lone surrogates.
    payloadJson: text().notNull(),
    // A number, because timestamptz lacks some years that a phone's wrong clock can produce.
    updatedAtMs: bigint({ mode: 'number' }).notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.recordType, table.recordId] }),
    index('records_account_id_sequence_index').on(table.accountId, table.sequence),
  ],
)
