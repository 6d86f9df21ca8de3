import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const OPENSSL_ARGUMENTS = [
  'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem',
  '-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1',
].flatMap((line) => line.split(' '))

/** Returns settings that name a self-signed certificate during the enclosing block. */
export function setUpCertificate() {
  const settings = {}
  let directory
  beforeAll(() => {
    directory = mkdtempSync(join(tmpdir(), 'khetvahi-tls-'))
    execFileSync('openssl', OPENSSL_ARGUMENTS, { cwd: directory, stdio: 'pipe' })
    settings.TLS_CERT_FILE = join(directory, 'cert.pem')
    settings.TLS_KEY_FILE = join(directory, 'key.pem')
  })
  afterAll(() => rmSync(directory, { recursive: true }))
  return settings
}
