import { readFileSync } from 'node:fs'
import { createSecureContext } from 'node:tls'

import { isAddressRange, isLoopbackHost } from './hosts'
import { isEmailAddress } from '../domain/email'

const MIN_AUTH_SECRET_LENGTH = 32

type Environment = Record<string, string | undefined>

export interface Config {
  databaseUrl: string
  smtpUrl: string
  mailFrom: string
  authSecret: string
  host: string
  port: number
  tls: { cert: Buffer; key: Buffer } | null
  proxyAddresses: string[]
}

interface SettingRule {
  expected: string
  isValid: (value: string) => boolean
  defaultValue?: string
}

function splitList(text: string): string[] {
  return text === '' ? [] : text.split(',').map((item) => item.trim())
}

const SETTING_RULES = {
  DATABASE_URL: {
    expected: 'a postgres:// or postgresql:// URL',
    isValid: (value) => /^postgres(ql)?:\/\//.test(value) && URL.canParse(value),
  },
  SMTP_URL: {
    expected: 'an smtp:// or smtps:// URL',
    isValid: (value) => /^smtps?:\/\/[^/?]/.test(value) && URL.canParse(value),
  },
  MAIL_FROM: {
    expected: 'an address such as "backup@example.com" or "Khetvahi <backup@example.com>"',
    isValid: (value) => isEmailAddress(value.match(/^.*<(.*)>$/)?.[1] ?? value),
  },
  AUTH_SECRET: {
    expected: `at least ${MIN_AUTH_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    isValid: (value) => value.length >= MIN_AUTH_SECRET_LENGTH,
  },
  PORT: {
    expected: 'an integer from 0 to 65535',
    isValid: (value) => /^\d+$/.test(value) && Number(value) <= 65_535,
    defaultValue: '8080',
  },
  TLS_PROXY_ADDRESSES: {
    expected: 'IP addresses or CIDR ranges, separated by commas',
    isValid: (value) => splitList(value).every(isAddressRange),
    defaultValue: '',
  },
} satisfies Record<string, SettingRule>

/** An error never quotes the value, which can hold a password. */
function readSetting(environment: Environment, name: keyof typeof SETTING_RULES): string {
  const { expected, isValid, defaultValue }: SettingRule = SETTING_RULES[name]
  const value = environment[name] || defaultValue
  if (value === undefined) throw new Error(`${name} is not set; it must be ${expected}`)
  if (!isValid(value)) throw new Error(`${name} must be ${expected}`)
  return value
}

function readTlsFiles({ TLS_CERT_FILE, TLS_KEY_FILE }: Environment): Config['tls'] {
  if (!TLS_CERT_FILE && !TLS_KEY_FILE) return null
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together')
  }
  try {
    const tls = { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
    createSecureContext(tls)
    return tls
  } catch (error) {
    const reason = (error as Error).message
    throw new Error(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key: ${reason}`,
    )
  }
}

/** Throws an error of one line that names the first missing or invalid setting. */
export function readConfig(environment: Environment): Config {
  const config: Config = {
    databaseUrl: readSetting(environment, 'DATABASE_URL'),
    smtpUrl: readSetting(environment, 'SMTP_URL'),
    mailFrom: readSetting(environment, 'MAIL_FROM'),
    authSecret: readSetting(environment, 'AUTH_SECRET'),
    host: environment.HOST || '127.0.0.1',
    port: Number(readSetting(environment, 'PORT')),
    tls: readTlsFiles(environment),
    proxyAddresses: splitList(readSetting(environment, 'TLS_PROXY_ADDRESSES')),
  }
  const isEncrypted = config.tls !== null || config.proxyAddresses.length > 0
  if (!isEncrypted && !isLoopbackHost(config.host)) {
    throw new Error(
      'HOST must be a loopback address unless TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY_ADDRESSES, are set',
    )
  }
  return config
}
