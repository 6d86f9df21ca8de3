export const backupFile = {
  share: 'Send a backup file',
  shareHint: 'The whole book, without ID photos',
  restore: 'Restore from a file',
  restoreHint: 'Newer entries on this phone stay',
  restored: 'Records restored: {{recordCount}}',
  nothingNew: 'This phone already has everything in the file.',
  failed: 'The file could not be read or stored. Nothing was changed.',
  problem: {
    too_large: 'The file is larger than 100 MB. Nothing was changed.',
    foreign: 'This is not a Khetvahi backup file. Nothing was changed.',
    damaged: 'The backup file is cut short or damaged. Get it again. Nothing was changed.',
    newer_version: 'The file is from a newer Khetvahi. Update the app first. Nothing was changed.',
  },
  confirmTitle: 'Add this file to your book?',
  confirmMessage:
    'Farmer: {{farmerName}}. Entries: {{entryCount}}. They join the book on this phone, and that cannot be undone.',
  confirm: 'Restore',
}
