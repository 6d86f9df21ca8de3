// There are no foreign keys: a restore can deliver a child pages before its parent.
import { isNotNull, sql } from 'drizzle-orm'
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'

import type { AgreementTerms } from '@/domain/agreement'
import { CATEGORIES } from '@/domain/categories'
import { QUANTITY_UNITS } from '@/domain/quantity'
import {
  ADVANCE_KINDS,
  type CategoryExpenseRules,
  type Coordinate,
  ENTRY_SOURCES,
  ENTRY_TYPES,
  EXPENSE_RULES,
  PAYMENT_DIRECTIONS,
  REMINDER_KINDS,
  type RecordType,
  SHARECROPPER_STATUSES,
  type Settlement,
} from '@/domain/records'
import { SEASON_NAMES } from '@/domain/seasons'

const syncedColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
}

export const fields = sqliteTable('fields', {
  ...syncedColumns,
  name: text().notNull(),
  surveyNumber: text(),
  areaM2: real(),
  manualAreaM2: real(),
  archived: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
  boundary: text({ mode: 'json' }).$type<Coordinate[]>(),
})

export const cropSeasons = sqliteTable(
  'crop_seasons',
  {
    ...syncedColumns,
    fieldId: text().notNull(),
    cropName: text().notNull(),
    seasonName: text({ enum: SEASON_NAMES }).notNull(),
    year: integer().notNull(),
    startDate: text().notNull(),
    endDate: text(),
    areaM2: real(),
  },
  (table) => [index('crop_seasons_by_field').on(table.fieldId)],
)

export const entries = sqliteTable(
  'entries',
  {
    ...syncedColumns,
    cropSeasonId: text().notNull(),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    amountPaise: integer().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    date: text().notNull(),
    note: text().notNull(),
    source: text({ enum: ENTRY_SOURCES }).notNull(),
    quantity: real(),
    quantityUnit: text({ enum: QUANTITY_UNITS }),
    maundKg: real(),
    unitPricePaise: integer(),
    deductionPaise: integer(),
    handledBySharecropperId: text(),
    isOnCredit: integer({ mode: 'boolean' }).notNull(),
    counterpartyId: text(),
    splitGroupId: text(),
  },
  (table) => [
    // Covers sumEntries in its grouping order, so totals read no table row and sort nothing.
    index('entries_by_crop').on(
      table.cropSeasonId,
      table.deleted,
      table.category,
      table.type,
      table.handledBySharecropperId,
      table.amountPaise,
    ),
    index('entries_by_date')
      .on(table.date)
      .where(sql`${table.deleted} = 0`),
    index('entries_by_handler')
      .on(table.handledBySharecropperId)
      .where(isNotNull(table.handledBySharecropperId)),
    index('entries_by_counterparty')
      .on(table.counterpartyId, table.deleted, table.type, table.amountPaise)
      .where(isNotNull(table.counterpartyId)),
    index('entries_by_split_group').on(table.splitGroupId).where(isNotNull(table.splitGroupId)),
  ],
)

export const sharecroppers = sqliteTable('sharecroppers', {
  ...syncedColumns,
  name: text().notNull(),
  sharePercent: real().notNull(),
  expenseRule: text({ enum: EXPENSE_RULES }).notNull(),
  categoryExpenseRules: text({ mode: 'json' }).$type<CategoryExpenseRules>().notNull(),
  cropSeasonIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  status: text({ enum: SHARECROPPER_STATUSES }).notNull(),
  settlementDate: text(),
  settledAt: text(),
  settlementSnapshot: text({ mode: 'json' }).$type<Settlement>(),

  carriedToSharecropperId: text(),
  idPhotoLocalUri: text(),
})

export const advances = sqliteTable(
  'advances',
  {
    ...syncedColumns,
    sharecropperId: text().notNull(),
    kind: text({ enum: ADVANCE_KINDS }).notNull(),
    amountPaise: integer().notNull(),
    date: text().notNull(),
    note: text().notNull(),
  },
  (table) => [
    index('advances_by_sharecropper').on(
      table.sharecropperId,
      table.deleted,
      table.kind,
      table.amountPaise,
    ),
  ],
)

export const agreements = sqliteTable('agreements', {
  ...syncedColumns,
  sharecropperId: text().notNull(),
  terms: text({ mode: 'json' }).$type<AgreementTerms>().notNull(),
  pdfLocalUri: text(),
  createdAt: text().notNull(),
})

export const reminders = sqliteTable('reminders', {
  ...syncedColumns,
  kind: text({ enum: REMINDER_KINDS }).notNull(),
  title: text(),
  refId: text(),
  dueDate: text().notNull(),
  firstDueDate: text().notNull(),
  amountPaise: integer(),
  notifyDaysBefore: integer().notNull(),
  repeatIntervalMonths: integer(),
  done: integer({ mode: 'boolean' }).notNull(),
})

export const counterparties = sqliteTable('counterparties', {
  ...syncedColumns,
  name: text().notNull(),
})

export const payments = sqliteTable(
  'payments',
  {
    ...syncedColumns,
    counterpartyId: text().notNull(),
    direction: text({ enum: PAYMENT_DIRECTIONS }).notNull(),
    amountPaise: integer().notNull(),
    date: text().notNull(),
    note: text().notNull(),
  },
  (table) => [index('payments_by_counterparty').on(table.counterpartyId)],
)

export const farmSettings = sqliteTable('farm_settings', {
  ...syncedColumns,
  value: text({ mode: 'json' }).$type<string | number>().notNull(),
})

export const deviceSettings = sqliteTable('device_settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
})

/** A `busy` change is retried automatically; a `refused` one waits for the user. */
export type QueueFailureReason = 'busy' | 'refused'

export const syncQueue = sqliteTable(
  'sync_queue',
  {
    /** Orders the queue oldest first, whatever the clock said at `queuedAt`. */
    sequence: integer().primaryKey(),
    recordType: text().$type<RecordType>().notNull(),
    recordId: text().notNull(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    queuedAt: text().notNull(),
    attemptCount: integer().notNull(),
    failureReason: text().$type<QueueFailureReason>(),
  },
  (table) => [
    uniqueIndex('sync_queue_by_record').on(table.recordType, table.recordId),
    index('sync_queue_by_status').on(table.recordType, table.failureReason),
  ],
)

export const RECORD_TABLES = {
  setting: farmSettings,
  field: fields,
  crop_season: cropSeasons,
  sharecropper: sharecroppers,
  counterparty: counterparties,
  entry: entries,
  advance: advances,
  agreement: agreements,
  reminder: reminders,
  payment: payments,
} satisfies Record<RecordType, unknown>

export type RecordTable = (typeof RECORD_TABLES)[RecordType]
