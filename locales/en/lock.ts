export const lock = {
  title: 'App lock',
  hint: "The phone's fingerprint or PIN",
  locked: 'The account book is locked.',
  unlock: 'Unlock',
  noScreenLock: "Set a PIN or fingerprint in the phone's settings first.",
  failed: 'The phone could not check its lock. Try again.',
  off: 'Off',
}
