import { isIP, isIPv4 } from 'node:net'

export function isLoopbackHost(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'))
}

/** Accepts an IP address, or a CIDR range that is narrower than every address. */
export function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = text.match(/^([^/]+)(?:\/(\d+))?$/) ?? []
  const bitCount = isIPv4(address) ? 32 : 128
  return isIP(address) !== 0 && Number(prefixLength) >= 1 && Number(prefixLength) <= bitCount
}
