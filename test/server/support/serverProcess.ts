import { spawn } from 'node:child_process'
import { once } from 'node:events'

export const TEST_SETTINGS = {
  MAIL_FROM: 'Khetvahi <backup@khetvahi.test>',
  AUTH_SECRET: 'a-test-secret-of-at-least-32-characters',
  PORT: '0',
}

export interface ServerProcess {
  url: string
  /** Returns stdout and stderr so far. */
  getOutput(): string
  /** Sends `signal` and returns the exit code, which is null if the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

/** Runs server/main.ts. If it exits before it listens, rejects with its exit code and output. */
export async function startServerProcess(settings: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'server/main.ts'], {
    env: { NODE_ENV: 'production', ...TEST_SETTINGS, ...settings },
  })
  const exitCode = once(child, 'close').then(([code]) => code)
  let output = ''
  child.stdout.on('data', (chunk) => (output += chunk))
  child.stderr.on('data', (chunk) => (output += chunk))

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = output.match(/Server listening at ([^"]+)"/)?.[1]
      if (address === undefined) return
      child.stdout.off('data', findAddress)
      resolve(address)
    })
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output}`)))
  })

  return {
    url,
    getOutput: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal)
      return exitCode
    },
  }
}
