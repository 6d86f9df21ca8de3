// Copies drizzle-kit's SQL files into one JSON module, which Metro imports with no configuration.
import { readFileSync, writeFileSync } from 'node:fs'

import journal from '@/db/migrations/meta/_journal.json'

const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, '0')}`,
    readFileSync(`db/migrations/${tag}.sql`, 'utf8'),
  ]),
)

writeFileSync('db/migrations/bundle.json', `${JSON.stringify({ journal, migrations }, null, 2)}\n`)
