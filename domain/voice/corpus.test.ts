import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { parseTranscript } from './parseTranscript'
import { buildContext } from './testData/examples'

function readLines(relativePath) {
  return readFileSync(join(__dirname, relativePath), 'utf8').trim().split('\n')
}

describe('model-labelled drafts', () => {
  const rows = readLines('testData/sentences.jsonl').map((line) => JSON.parse(line))

  it.each(rows)('parses $transcript', ({ transcript, language, contextCropSeasonId, expected }) => {
    const drafts = parseTranscript(transcript, buildContext({ language, contextCropSeasonId }))

    expect(drafts).toMatchObject(expected)
  })
})
