// `npm run dev`: starts the bundler for a phone's development build, and the browser preview.
import concurrently from 'concurrently'

const PHONE_PORT = 8081
const PREVIEW_PORT = 8082

console.log(`Browser preview:  http://localhost:${PREVIEW_PORT}`)
console.log(`Phone bundler:    http://localhost:${PHONE_PORT}`)

const { result } = concurrently(
  [
    { name: 'phone', command: `expo start --dev-client --localhost --port ${PHONE_PORT}` },
    { name: 'preview', command: `expo start dev --localhost --port ${PREVIEW_PORT}` },
  ],
  { killOthersOn: ['failure', 'success'] },
)
result.catch(() => {
  process.exitCode = 1
})
