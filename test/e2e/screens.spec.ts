// Checks the layout of every screen at 360×640, and leaves a picture in test-results/screens/.
import { expect, test } from '@playwright/test'

import { SAMPLE_NAMES } from '@/dev/sampleFarm/sampleData'
import { LANGUAGES } from '@/domain/language'
import { i18n } from '@/locales/i18n'

import { applyFontScale, listLayoutFaults } from './layoutChecks'
import { openPreview } from './preview'
import { SAMPLE_FARM_TOURS, tourFreshInstall } from './tours'

/** By default: long names, the largest amounts and large text. PLAIN_SCREENS=1 uses none of them. */
const IS_EXTREME = process.env.PLAIN_SCREENS === undefined
const FONT_SCALE = IS_EXTREME ? 1.3 : 1
/** A list measures its rows again after their text has grown. */
const LAYOUT_DELAY_MS = 150

async function openTour(page, language, tourName) {
  const preview = await openPreview(page)
  const { phone, tapControl } = preview
  const t = i18n.getFixedT(language)
  let screenCount = 0

  async function tapKeys(...keys) {
    for (const key of keys) await tapControl(t(key))
  }

  /** Taps the controls labelled by the translation `keys`, then checks the screen that results. */
  async function checkScreen(name, ...keys) {
    await tapKeys(...keys)
    await page.waitForTimeout(LAYOUT_DELAY_MS)
    await phone.evaluate(applyFontScale, FONT_SCALE)
    await page.waitForTimeout(LAYOUT_DELAY_MS)
    screenCount += 1
    await phone.screenshot({
      path: `test-results/screens/${language}/${tourName}-${String(screenCount).padStart(2, '0')}-${name}.png`,
    })
    expect.soft(await phone.evaluate(listLayoutFaults, language), name).toEqual([])
  }

  async function checkScrolled(name, distance = 480) {
    await phone.evaluate(
      (frame, top) =>
        frame
          .querySelectorAll('div')
          .forEach((view) => getComputedStyle(view).overflowY === 'auto' && view.scrollBy({ top })),
      distance,
    )
    await checkScreen(name)
  }

  const tapName = (sampleName) =>
    phone
      .getByRole('button', { name: new RegExp(`^${SAMPLE_NAMES[sampleName][language]}`) })
      .click()
  return { ...preview, language, t, tapKeys, tapName, checkScreen, checkScrolled }
}

for (const language of LANGUAGES) {
  test(`the screens of a fresh install hold in ${language}`, async ({ page }) => {
    await tourFreshInstall(await openTour(page, language, 'install'))
  })

  for (const [tourName, runTour] of Object.entries(SAMPLE_FARM_TOURS)) {
    test(`the ${tourName} screens hold in ${language}`, async ({ page }) => {
      const tour = await openTour(page, language, tourName)
      await tour.loadSampleFarm(language)
      if (IS_EXTREME) await tour.panel.getByRole('button', { name: 'Extreme values' }).click()

      await runTour(tour)
    })
  }
}
