import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition'
import { Platform } from 'react-native'

import { createSpeechEngine } from './speechEngine'

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }))

let listeners
let isOnline
let engine

beforeEach(() => {
  jest.useFakeTimers()
  listeners = new Map()
  isOnline = true
  engine = createSpeechEngine({ isOnline: async () => isOnline })
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
  Object.assign(Recognizer, {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    requestPermissionsAsync: async () => ({ granted: true }),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['hi-IN'], installedLocales: [] }),
    getSpeechRecognitionServices: () => ['com.google.android.as', 'com.google.android.tts'],
    androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'opened_dialog' })),
    addListener(name, listener) {
      listeners.set(name, listener)
      return { remove: () => listeners.delete(name) }
    },
  })
})

afterEach(() => {
  jest.useRealTimers()
  jest.restoreAllMocks()
})

const END = ['end']
const buildError = (error) => ['error', { error }]
const buildResult = (isFinal, ...transcripts) => [
  'result',
  { isFinal, results: transcripts.map((transcript) => ({ transcript })) },
]

async function startSession(language = 'gu', onListening = () => {}) {
  const session = engine.startSession({
    language,
    hints: ['કપાસ'],
    onListening,
    onTranscript: () => {},
  })
  await jest.advanceTimersByTimeAsync(0)
  return session
}

async function emitEvents(...events) {
  for (const [name, payload] of events) {
    listeners.get(name)(payload)
    await jest.advanceTimersByTimeAsync(0)
  }
}

describe('choosing a mode', () => {
  it('uses the network for a language that is not installed, even offline', async () => {
    isOnline = false

    await startSession()

    expect(Recognizer.start).toHaveBeenCalledWith({
      lang: 'gu-IN',
      interimResults: true,
      continuous: false,
      contextualStrings: ['કપાસ'],
      requiresOnDeviceRecognition: false,
    })
  })

  it('stays on the device for an installed language', async () => {
    Recognizer.getSupportedLocales = async () => ({ locales: [], installedLocales: ['hi-IN'] })

    await startSession('hi')

    expect(Recognizer.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(true)
  })

  it('starts although the locale query hangs', async () => {
    Recognizer.getSupportedLocales = () => new Promise(() => {})
    await startSession()

    await jest.advanceTimersByTimeAsync(1_500)

    expect(Recognizer.start).toHaveBeenCalled()
  })

  it("retries an unsupported language once with Google's service", async () => {
    const session = await startSession()

    await emitEvents(buildError('language-not-supported'), END, buildError('network'), END)

    expect(Recognizer.start.mock.lastCall[0].androidRecognitionServicePackage).toBe(
      'com.google.android.tts',
    )
    expect(await session.result).toEqual({ status: 'failed', failure: 'offline' })
  })

  it('does not start without the permission', async () => {
    Recognizer.requestPermissionsAsync = async () => ({ granted: false })

    expect(await (await startSession()).result).toEqual({
      status: 'failed',
      failure: 'permission_denied',
    })
  })

  it('does not start on iOS for an unlisted language', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios')

    expect(await (await startSession()).result).toEqual({
      status: 'failed',
      failure: 'language_unavailable',
    })
  })
})

it.each([
  [
    'alternatives in order',
    [buildResult(false, 'a'), buildResult(true, 'b', 'c'), END],
    ['b', 'c'],
  ],
  [
    'the last interim transcript',
    [buildResult(false, 'a'), buildResult(false, 'a b'), END],
    ['a b'],
  ],
  [
    'several final results joined',
    [buildResult(true, 'a'), buildResult(true, ' b'), buildResult(true), END],
    ['a b'],
  ],
])('returns %s', async (_description, events, alternatives) => {
  const session = await startSession()

  await emitEvents(...events)

  expect(await session.result).toEqual({ status: 'recognized', alternatives })
})

it.each([
  ['not-allowed', 'permission_denied'],
  ['no-speech', 'no_speech'],
  ['speech-timeout', 'no_speech'],
  ['network', 'offline'],
  ['language-not-supported', 'offline'],
  ['service-not-allowed', 'service_unavailable'],
  ['busy', 'interrupted'],
  ['too-many-requests', 'interrupted'],
])('reports the error %s on an offline phone as %s', async (error, failure) => {
  isOnline = false
  const session = await startSession()

  await emitEvents(buildError(error), END)

  expect(await session.result).toEqual({ status: 'failed', failure })
})

it('reports listening only when the recognizer is ready', async () => {
  const onListening = jest.fn()
  await startSession('gu', onListening)
  expect(onListening).not.toHaveBeenCalled()

  await emitEvents(['start'])

  expect(onListening).toHaveBeenCalledTimes(1)
})

it('does not return a sentence that an error cut short', async () => {
  const session = await startSession()

  await emitEvents(buildResult(false, 'પાંચ'), buildError('network'), END)

  expect((await session.result).status).toBe('failed')
})

it('finishes after an error that no end event follows', async () => {
  const session = await startSession()

  await emitEvents(buildError('audio-capture'))
  await jest.advanceTimersByTimeAsync(1_000)

  expect(await session.result).toEqual({ status: 'failed', failure: 'interrupted' })
})

it('stops, and then aborts, a recognizer that never ends', async () => {
  const session = await startSession()

  await jest.advanceTimersByTimeAsync(39_000)

  expect([Recognizer.stop.mock.calls.length, Recognizer.abort.mock.calls.length]).toEqual([1, 1])
  expect(await session.result).toEqual({ status: 'failed', failure: 'no_speech' })
})

it('starts a new session only after the cancelled one has ended', async () => {
  ;(await startSession()).cancel()
  await startSession()
  expect(Recognizer.start).toHaveBeenCalledTimes(1)

  await emitEvents(buildError('aborted'), END)

  expect(Recognizer.start).toHaveBeenCalledTimes(2)
})

describe('the offline model', () => {
  it.each([
    [34, 'hi', 'downloadable'],
    [34, 'gu', 'unavailable'],
    [31, 'hi', 'unavailable'],
  ])('at API level %p for %s is %s', async (apiLevel, language, expectedStatus) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)

    expect(await engine.getOfflineModelStatus(language)).toBe(expectedStatus)
  })

  it('is not requested from a phone with no on-device recognizer', async () => {
    Recognizer.supportsOnDeviceRecognition = () => false

    await expect(engine.downloadOfflineModel('hi')).rejects.toThrow(
      'no on-device speech recognizer',
    )
    expect(Recognizer.androidTriggerOfflineModelDownload).not.toHaveBeenCalled()
  })
})
