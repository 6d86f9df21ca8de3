import { type ReactNode, useState } from 'react'

import { SPEECH_FAILURES } from '@/platform/SpeechEngine'

import type { PanelProps } from './PanelProps'

export function SpeechControls({ adapters: { speechEngine } }: PanelProps): ReactNode {
  const [transcript, setTranscript] = useState('પાંચ હજારનું ખાતર')
  return (
    <fieldset>
      <legend>Speech (tap a microphone first)</legend>
      <input
        aria-label="Transcript"
        size={28}
        value={transcript}
        onChange={({ target }) => {
          setTranscript(target.value)
          speechEngine.emitTranscript(target.value)
        }}
      />
      <button onClick={() => speechEngine.emitResult(transcript)}>Say it</button>
      <div>
        Fail with:{' '}
        {SPEECH_FAILURES.map((failure) => (
          <button key={failure} onClick={() => speechEngine.emitFailure(failure)}>
            {failure}
          </button>
        ))}
      </div>
    </fieldset>
  )
}
