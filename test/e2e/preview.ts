import { join } from 'node:path'

import { expect } from '@playwright/test'

import { createFakeBackend } from '@/dev/backend/createFakeBackend'
import { FAKE_BACKEND_PORT } from '@/dev/backend/devProtocol'

const EXPORT_DIRECTORY = 'dev/dist'

/** Opens the static export of the dev entry, served from disk, on 8 January 2027. */
export async function openPreview(page) {
  await page.route('http://localhost/**', (route) => {
    const { pathname } = new URL(route.request().url())
    return route.fulfill({
      path: join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
    })
  })
  const backend = await createFakeBackend()
  await page.route(`http://localhost:${FAKE_BACKEND_PORT}/**`, async (route, request) => {
    const response = await backend.fetch(request.url(), {
      method: request.method(),
      headers: request.headers(),
      body: request.postData() ?? undefined,
    })
    await route.fulfill({
      status: response.status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      body: await response.text(),
    })
  })
  await page.clock.setSystemTime('2027-01-08T10:00:00+05:30')
  await page.goto('http://localhost/')

  const phone = page.getByTestId('phone')
  const panel = page.getByRole('complementary', { name: 'Dev panel' })
  await expect(phone.getByRole('heading').first()).toBeVisible()

  /** Taps the control whose label is `name`, or starts with it and a comma. */
  async function tapControl(name) {
    const selector = `[aria-label=${JSON.stringify(name)}], [aria-label^=${JSON.stringify(`${name},`)}]`
    const [firstRole, ...otherRoles] = ['button', 'radio', 'checkbox', 'switch', 'tab'].map(
      (role) => phone.getByRole(role),
    )
    const controls = otherRoles.reduce((union, role) => union.or(role), firstRole)
    await controls.and(phone.locator(selector)).last().click()
  }

  return {
    backend,
    phone,
    panel,
    tapControl,
    typeText: (label, text) => phone.getByRole('textbox', { name: label, exact: true }).fill(text),
    loadSampleFarm: (language) =>
      panel.getByRole('button', { name: `Sample farm (${language})` }).click(),
    async speakTranscript(transcript) {
      await panel.getByLabel('Transcript').fill(transcript)
      await panel.getByRole('button', { name: 'Say it' }).click()
    },
  }
}
