const MAX_EMAIL_LENGTH = 254
// RFC 5322's dot-atom without "%" and "!", which some relays read as a route to another host.
// It excludes all that delimits a header or an address: white space, quotes and <>(),:;
const LOCAL_PART = /^[\w#$&'*+/=?^`{|}~-]+(\.[\w#$&'*+/=?^`{|}~-]+)*$/
const DOMAIN_LABEL = /^[a-z\d]([a-z\d-]*[a-z\d])?$/i

/** Returns whether `text` is exactly one bare ASCII address. */
export function isEmailAddress(text: string): boolean {
  const parts = text.split('@')
  if (text.length > MAX_EMAIL_LENGTH || parts.length !== 2) return false
  const [localPart, domain] = parts
  // "=?" starts an RFC 2047 encoded word, which some mail software decodes to another address.
  if (!LOCAL_PART.test(localPart) || localPart.includes('=?')) return false
  const labels = domain.split('.')
  return labels.length > 1 && labels.every((label) => DOMAIN_LABEL.test(label))
}
