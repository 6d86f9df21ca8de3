import { useEffect, useRef, useState } from 'react'

import { INITIAL_SAMPLER, type LocationFix, sampleFix } from '@/domain/boundary/walk'
import type { Coordinate } from '@/domain/records'

import { useAdapters } from './useAdapters'

interface WalkRecorder {
  isRecording: boolean
  /** Whether the app has left the foreground, where no fix arrives, since recording started. */
  wasInterrupted: boolean
  startRecording: () => void
  stopRecording: () => void
  handleFix: (fix: LocationFix) => void
}

function logWakeLockFailure(error: unknown): void {
  console.warn('Screen wake lock call failed', error)
}

/** Turns fixes into points between start and stop. Recording pauses while `canWalk` is false. */
export function useWalkRecorder(
  canWalk: boolean,
  onPoint: (point: Coordinate) => void,
): WalkRecorder {
  const { appLifecycle, screenWakeLock } = useAdapters()
  const [isStarted, setIsStarted] = useState(false)
  const [wasInterrupted, setWasInterrupted] = useState(false)
  const samplerRef = useRef(INITIAL_SAMPLER)
  const isRecording = isStarted && canWalk

  useEffect(() => {
    if (!isRecording) return
    screenWakeLock.acquire().catch(logWakeLockFailure)
    const unsubscribe = appLifecycle.subscribe(() => setWasInterrupted(true))
    return () => {
      unsubscribe()
      screenWakeLock.release().catch(logWakeLockFailure)
    }
  }, [appLifecycle, isRecording, screenWakeLock])

  function startRecording(): void {
    samplerRef.current = INITIAL_SAMPLER
    setWasInterrupted(false)
    setIsStarted(true)
  }

  function handleFix(fix: LocationFix): void {
    if (!isRecording) return
    const { sampler, isRecorded } = sampleFix(samplerRef.current, fix)
    samplerRef.current = sampler
    if (isRecorded) onPoint(fix.coordinate)
  }

  return {
    isRecording,
    wasInterrupted,
    startRecording,
    stopRecording: () => setIsStarted(false),
    handleFix,
  }
}
