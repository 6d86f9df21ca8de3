import * as Speech from 'expo-speech'

import { speechSynthesizer } from './speechSynthesizer'

jest.mock('expo-speech', () => ({
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [
    { language: 'hi-IN', identifier: 'hi-in-x-hia-network' },
    { language: 'hi-IN', identifier: 'hi-in-x-hia-local' },
  ],
}))

it('reports a language with no voice', async () => {
  expect(await speechSynthesizer.hasVoice('gu')).toBe(false)
})

it('speaks with the bare language code and an offline voice', async () => {
  await speechSynthesizer.speakText('खाद', 'hi')

  expect(Speech.speak).toHaveBeenCalledWith(
    'खाद',
    expect.objectContaining({ language: 'hi', voice: 'hi-in-x-hia-local' }),
  )
})

it('rejects when playback fails', async () => {
  Speech.speak.mockImplementationOnce((_text, { onError }) => onError(new Error('Not installed')))

  await expect(speechSynthesizer.speakText('खाद', 'hi')).rejects.toThrow('Not installed')
})
