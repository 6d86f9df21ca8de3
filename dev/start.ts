// `npm run dev`: starts the fake backend, the bundler for a phone's development build, and the
// browser preview. When one of them ends, or on SIGINT or SIGTERM, all of them stop.
import concurrently from 'concurrently'

import { FAKE_BACKEND_PORT } from './backend/devProtocol'

const PHONE_PORT = 8081
const PREVIEW_PORT = 8082
const API_URL = `http://localhost:${FAKE_BACKEND_PORT}`

console.log(`Browser preview:  http://localhost:${PREVIEW_PORT}`)
console.log(`Phone bundler:    http://localhost:${PHONE_PORT}`)
console.log(`Fake backend:     ${API_URL}`)
console.log(`  from a phone:   adb reverse tcp:${FAKE_BACKEND_PORT} tcp:${FAKE_BACKEND_PORT}`)

const env = { EXPO_PUBLIC_API_URL: API_URL }
const { result } = concurrently(
  [
    { name: 'backend', command: 'tsx dev/backend/main.ts' },
    { name: 'phone', command: `expo start --dev-client --localhost --port ${PHONE_PORT}`, env },
    { name: 'preview', command: `expo start dev --localhost --port ${PREVIEW_PORT}`, env },
  ],
  { killOthersOn: ['failure', 'success'] },
)
result.catch(() => {
  process.exitCode = 1
})
