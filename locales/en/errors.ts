export const errors = {
  title: 'Something went wrong',
  saveFailed: 'Not saved. Free some space on the phone and try again.',
  calendarFailed: 'The calendar did not open. Try again.',
  settingsFailed: "The settings did not open. Open them from the phone's menu.",
  ledgerFailed:
    'The account book did not open. Nothing has been erased. Free some space on the phone and try again. Do not uninstall the app.',
  screenFailed: 'This screen stopped working. What you saved is safe.',
  recordMissing: 'This is no longer in the account book.',
}
