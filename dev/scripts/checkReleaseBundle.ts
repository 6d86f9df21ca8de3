// Checks the output of `expo export --source-maps` in dist/.
import { readFileSync, readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'

const MAX_ANDROID_BYTECODE_BYTES = 5_000_000
const DEVELOPMENT_MODULE = /^\/(dev|test|bench|server)\/|\/node_modules\/sql\.js\//

function findBytecodePath(platform: string): string {
  const directory = join('dist/_expo/static/js', platform)
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'))
  if (fileName === undefined) throw new Error(`${directory} has no .hbc file`)
  return join(directory, fileName)
}

function checkBundle(platform: string): void {
  const bytecodePath = findBytecodePath(platform)
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'))
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list /app/App.tsx; its path format changed`,
    )
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE.test(source))
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`)
  }

  const { size } = statSync(bytecodePath)
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`)
  if (platform === 'android' && size > MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(`The Android bytecode exceeds ${MAX_ANDROID_BYTECODE_BYTES} bytes`)
  }
}

checkBundle('android')
checkBundle('ios')
