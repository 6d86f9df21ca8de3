// Each tour visits the screens, sheets and states of one area, and calls `checkScreen` on each.
import { getCropDisplayName } from '@/domain/cropNames'
import { LANGUAGE_NAMES } from '@/domain/language'

const EMAIL = 'farmer@example.com'

export async function tourFreshInstall({
  checkScreen,
  tapKeys,
  tapControl,
  typeText,
  t,
  language,
}) {
  await checkScreen('language')
  await tapControl(LANGUAGE_NAMES[language])
  await checkScreen('backup-offer')
  await checkScreen('home-empty', 'backup.skip')
  await checkScreen('reminders-empty', 'reminders.title')
  await checkScreen('sharecroppers-empty', 'common.back', 'tabs.Sharecroppers')
  await checkScreen('reports-empty', 'tabs.Reports')
  await checkScreen('fields-empty', 'tabs.Fields')
  await checkScreen('field-error', 'home.addFirstField', 'common.save')
  await typeText(t('fields.name'), t('terms.field'))
  await typeText(t('fields.areaOptional'), '12')
  await checkScreen('bigha-size', 'common.save')
  await checkScreen('crop-picker', 'common.save')
  await tapControl(getCropDisplayName('cotton', language))
  await checkScreen('credit-empty', 'tabs.Home', 'credit.title')
  await checkScreen('entries-empty', 'common.back', 'history.title')
  await checkScreen('deleted-empty', 'history.deletedTitle')
  await tapKeys('common.back', 'common.back')
  await tapControl(getCropDisplayName('cotton', language))
  await checkScreen('crop-empty')
  await checkScreen('delete-data-phone', 'common.back', 'settings.title', 'deletion.title')
  await checkScreen('profile', 'common.back', 'settings.profile')
}

async function tourVoice({ checkScreen, tapKeys, tapControl, speakTranscript, panel, language }) {
  if (language === 'en') {
    await tapKeys('settings.title', 'settings.speechLanguage')
    await tapControl(LANGUAGE_NAMES.gu)
    await tapKeys('common.back')
  }
  const sentences =
    language === 'hi'
      ? [
          'कपास में एक करोड़ की खाद',
          'लिया',
          'बीस मन कपास पंद्रह सौ के भाव उधार बेचा',
          'दो हजार एडवांस',
          'दो हजार की खाद और पांच सौ मजदूरी',
        ]
      : [
          'કપાસમાં એક કરોડનું ખાતર',
          'લીધું',
          'વીસ મણ કપાસ પંદરસોના ભાવે ઉધાર વેચ્યો',
          'બે હજાર ઉપાડ',
          'બે હજારનું ખાતર અને પાંચસો મજૂરી',
        ]
  await checkScreen('listening', 'voice.title')
  for (const sentence of sentences) {
    await speakTranscript(sentence)
    await checkScreen('preview')
    await tapKeys('voice.speakAgain')
  }
  for (const failure of ['language_unavailable', 'permission_denied']) {
    await panel.getByRole('button', { name: failure }).click()
    await checkScreen(failure)
    await tapKeys('voice.speakAgain')
  }
}

async function tourEntries({
  checkScreen,
  checkScrolled,
  tapKeys,
  tapControl,
  typeText,
  t,
  language,
}) {
  await checkScreen('home')
  await checkScrolled('home')
  await tapControl(`${t('terms.seasonName.rabi')} 2026–27`)
  await checkScreen('period-sheet')
  await checkScreen('entry-errors', 'common.close', 'entry.add', 'common.save')
  await typeText(t('common.amount'), '9999999.75')
  await checkScreen('crop-sheet', 'terms.category.labour', 'entry.cropQuestion')
  await tapControl(getCropDisplayName('cotton', language))
  await checkScrolled('entry-form', -2000)
  await checkScreen('entry-more', 'entry.more', 'terms.credit', 'entry.split')
  await checkScrolled('entry-split')
  await checkScreen('discard', 'common.back')
  await checkScreen('all-entries', 'common.discard', 'history.title')
  await checkScreen('edit-sale', 'terms.category.produce_sale')
  await checkScrolled('edit-sale', 380)
  await checkScreen('undo-toast', 'common.delete')
  await checkScreen('recently-deleted', 'history.deletedTitle')
  await tapKeys('common.back', 'common.back')
  await tapControl(getCropDisplayName('cotton', language))
  await checkScreen('crop-detail')
  await checkScreen('crop-year', 'common.year')
  await checkScrolled('crop-categories')
  await checkScreen('crop-entries', 'terms.category.produce_sale')
  await checkScrolled('crop-metrics', 4000)
  await checkScreen('crop-form', 'crops.editTitle')
}

async function tourSharecroppers({ checkScreen, checkScrolled, tapKeys, tapName, panel }) {
  await checkScreen('list', 'tabs.Sharecroppers')
  await tapName('sharecropper')
  await checkScreen('detail')
  await checkScrolled('detail')
  await checkScreen('statement-sheet', 'documents.sendStatement')
  await checkScreen('advance-form', 'common.close', 'sharecroppers.addAdvance')
  await checkScreen('account-form', 'common.back', 'sharecroppers.editTitle')
  await checkScrolled('account-form', 2000)
  await panel.getByLabel('Camera allowed').uncheck()
  await checkScreen('camera-denied', 'common.back', 'photo.title', 'photo.take')
  await checkScreen('photo', 'photo.gallery')
  await checkScreen('agreements-empty', 'common.back', 'agreement.short')
  await checkScreen('agreement-form', 'agreement.add')
  await checkScrolled('agreement-form', 3000)
  await checkScreen('agreement-differs', 'sharecroppers.labourException', 'documents.send')
  await checkScreen('agreements', 'agreement.keepAccount')
  await checkScreen('settle-sheet', 'common.back', 'sharecroppers.settle')
  await tapKeys('sharecroppers.settlePaid')
  await checkScrolled('settled', -3000)
}

async function tourReportsAndCredit({ checkScreen, checkScrolled, tapName, panel }) {
  await checkScreen('report', 'tabs.Reports', 'common.year')
  await checkScrolled('report-crops')
  await checkScrolled('report-categories', 700)
  await checkScrolled('report-months', 4000)
  await checkScreen('report-sheet', 'reports.send')
  await checkScreen('credit', 'common.close', 'tabs.Home', 'credit.title')
  await tapName('buyer')
  await checkScreen('credit-account')
  await checkScreen('rename-sheet', 'credit.rename')
  await checkScreen('payment-error', 'common.close', 'credit.addPayment', 'common.save')
  await checkScreen('reminders', 'common.back', 'common.back', 'common.back', 'reminders.title')
  await checkScreen('reminder-form', 'reminders.kind.rent')
  await panel.getByLabel('Notifications allowed').uncheck()
  await checkScreen('reminders-denied', 'common.save')
}

async function tourFields({
  checkScreen,
  tapKeys,
  tapControl,
  tapName,
  typeText,
  panel,
  phone,
  t,
  language,
}) {
  await tapKeys('tabs.Fields')
  await tapName('riverField')
  await checkScreen('field-detail')
  await checkScreen('walk-start', 'boundary.title')
  await tapKeys('boundary.start')
  await panel.getByRole('button', { name: 'Good accuracy' }).click()
  await panel.getByText('No replay running').waitFor({ timeout: 120_000 })
  await checkScreen('walking')
  await checkScreen('area-question', 'boundary.stop', 'common.save')
  await phone.getByRole('radio', { name: t('boundary.typedArea') }).click()
  await checkScreen('field-with-boundary')
  await panel.getByLabel('Location allowed').uncheck()
  await checkScreen('location-denied', 'boundary.name')
  await tapKeys('common.back', 'crops.add')
  await tapControl(getCropDisplayName('wheat', language))
  await checkScreen('sown-areas')
  await checkScreen('delete-blocked', 'crops.later', 'fields.delete')
  await checkScreen('fields', 'common.cancel', 'common.back')
  await tapName('eastField')
  await tapKeys('crops.add')
  await tapControl(getCropDisplayName('cumin', language))
  await tapKeys('common.back', 'voice.title')
  if (language !== 'en') await tapKeys('voice.typeSentence')
  await typeText(
    t('voice.typeSentence'),
    `${getCropDisplayName('cumin', language)} 3500 ${t('terms.category.fertiliser')}`,
  )
  await checkScreen('field-question', 'voice.continue')
  await phone.getByRole('radio').last().click()
  await panel.getByLabel('Storage full').check()
  await checkScreen('save-failed', 'common.save')
  await panel.getByLabel('Database fails to open').check()
  await panel.getByRole('button', { name: 'Restart' }).click()
  await checkScreen('ledger-failed')
}

async function tourSettings({
  checkScreen,
  checkScrolled,
  tapKeys,
  typeText,
  t,
  panel,
  phone,
  backend,
}) {
  await checkScreen('settings', 'settings.title')
  await checkScrolled('settings')
  await checkScrolled('settings', 3000)
  await checkScreen('privacy', 'privacy.title')
  await checkScreen('email-error', 'common.back', 'backup.status.off', 'backup.sendCode')
  await typeText(t('backup.email'), EMAIL)
  await checkScreen('code-error', 'backup.sendCode', 'backup.verify')
  await typeText(t('backup.code'), backend.getLatestCode(EMAIL))
  await checkScreen('backup-complete', 'backup.verify', 'backup.status.complete')
  backend.switches.refusalStatus = 400
  await checkScreen(
    'backup-failed',
    'common.back',
    'settings.areaUnit',
    'terms.areaUnit.acre',
    'backup.status.failed',
  )
  await checkScreen('sign-out', 'backup.signOut')
  await checkScreen('delete-data', 'common.cancel', 'common.back', 'deletion.title')
  backend.switches.refusalStatus = 401
  await tapKeys('common.back', 'backup.status.failed', 'backup.backUpNow')
  await checkScreen('delete-data-signed-out', 'common.back', 'deletion.title')
  await tapKeys('common.back', 'lock.title', 'lock.hint')
  await phone.getByRole('button', { name: t('lock.hint') }).waitFor()
  await panel.getByLabel('Fingerprint matches').uncheck()
  await panel.getByRole('button', { name: 'Restart' }).click()
  await checkScreen('locked')
}

export const SAMPLE_FARM_TOURS = {
  voice: tourVoice,
  entries: tourEntries,
  sharecroppers: tourSharecroppers,
  reports: tourReportsAndCredit,
  fields: tourFields,
  settings: tourSettings,
}
