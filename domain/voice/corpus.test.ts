import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { parseTranscript } from './parseTranscript'
import { buildContext, summarizeTranscript } from './testData/examples'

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

describe('model-labelled summaries', () => {
  const rows = readLines('testData/summaries.txt').map((line) => line.split(' | '))

  it.each(rows)('parses in %s: %s', (language, transcript, expected) => {
    expect(summarizeTranscript(transcript, language)).toBe(expected)
  })
})

describe('the examples in docs/voice.md', () => {
  const rows = readLines('../../docs/voice.md')
    .filter((line) => /^\| (gu|hi|en) /.test(line))
    .map((line) =>
      line
        .replaceAll('`', '')
        .split(/\s*\|\s*/)
        .slice(1, 4),
    )

  it.each(rows)('parses in %s: %s', (language, transcript, expected) => {
    expect(summarizeTranscript(transcript, language)).toBe(expected)
  })
})
