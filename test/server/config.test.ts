import { readConfig } from '@/server/config'

import { setUpCertificate } from './support/certificate'
import { TEST_SETTINGS, startServerProcess } from './support/serverProcess'

const tlsSettings = setUpCertificate()

function readConfigWith(settings) {
  return readConfig({
    ...TEST_SETTINGS,
    DATABASE_URL: 'postgres://khetvahi:password@database.test/khetvahi',
    SMTP_URL: 'smtps://khetvahi:password@mail.test',
    ...settings,
  })
}

describe('readConfig', () => {
  it('binds to loopback and trusts no proxy by default', () => {
    expect(readConfigWith({ PORT: undefined })).toMatchObject({
      host: '127.0.0.1',
      port: 8080,
      proxyAddresses: [],
    })
  })

  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET'])('requires %s', (name) => {
    expect(() => readConfigWith({ [name]: '' })).toThrow(`${name} is not set`)
  })

  it.each([
    ['DATABASE_URL', 'mysql://database.test/khetvahi'],
    ['DATABASE_URL', 'postgres://database.test:port/khetvahi'],
    ['SMTP_URL', 'mail.test:25'],
    ['SMTP_URL', 'smtp://'],
    ['MAIL_FROM', 'Khetvahi'],
    ['MAIL_FROM', 'Khetvahi\r\nBcc: <backup@khetvahi.test>'],
    ['AUTH_SECRET', 'x'.repeat(31)],
    ['HOST', '0.0.0.0'],
    ['HOST', '::'],
    ['HOST', '127.example.test'],
    ['PORT', '65536'],
    ['PORT', '80a'],
    ['TLS_PROXY_ADDRESSES', 'true'],
    ['TLS_PROXY_ADDRESSES', '10.0.0.0/33'],
    ['TLS_PROXY_ADDRESSES', '0.0.0.0/0'],
  ])('refuses %s=%j in one line', (name, value) => {
    expect(() => readConfigWith({ [name]: value })).toThrow(new RegExp(`^${name} must be .+$`))
  })

  it('binds to another address behind a declared proxy', () => {
    const config = readConfigWith({ HOST: '0.0.0.0', TLS_PROXY_ADDRESSES: '10.0.0.0/8, ::1' })

    expect(config).toMatchObject({ host: '0.0.0.0', proxyAddresses: ['10.0.0.0/8', '::1'] })
  })

  it('binds to another address with a certificate', () => {
    expect(readConfigWith({ HOST: '0.0.0.0', ...tlsSettings }).host).toBe('0.0.0.0')
  })

  it('refuses a certificate without its key', () => {
    expect(() => readConfigWith({ ...tlsSettings, TLS_KEY_FILE: '' })).toThrow('set together')
  })

  it('refuses a key file that holds no key', () => {
    const settings = { ...tlsSettings, TLS_KEY_FILE: tlsSettings.TLS_CERT_FILE }

    expect(() => readConfigWith(settings)).toThrow('must be a PEM certificate and its key')
  })
})

describe('server/main.ts', () => {
  it('prints one line and exits with code 1 when a setting is missing', async () => {
    await expect(startServerProcess({})).rejects.toThrow(
      /^Exit code 1: DATABASE_URL is not set.*\n$/,
    )
  })
})
