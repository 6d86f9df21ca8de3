export const deletion = {
  title: 'Delete my data',
  phoneOnly:
    'This erases every field, entry, account and photo from this phone. It cannot be undone.',
  server: 'The backup of {{email}} on the server is erased too.',
  signInFirst:
    'This book has a backup under {{email}}. Sign in first, so that it can be erased too.',
  word: 'DELETE',
  prompt: 'Type {{words}} to confirm',
  or: 'or',
  confirm: 'Delete everything',
  serverFailed:
    "The server's copy could not be deleted, so nothing on this phone was erased. Check the internet and try again.",
  phoneFailed: 'Not everything on the phone could be erased. Close the app, open it and try again.',
  done: 'Your data has been deleted.',
}
