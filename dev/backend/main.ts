// Serves the fake backend on loopback. Its data ends with the process.
import { createFakeBackend } from './createFakeBackend'
import { FAKE_BACKEND_PORT } from './devProtocol'

async function startFakeBackend(): Promise<void> {
  const { server } = await createFakeBackend({
    onCodeSent: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  })
  const address = await server.listen({ host: '127.0.0.1', port: FAKE_BACKEND_PORT })
  console.log(`Listening on ${address}. Sign-in codes are printed here.`)
}

startFakeBackend().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
