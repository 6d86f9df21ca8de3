import { expect, test } from '@playwright/test'

import { openPreview } from './preview'

async function speakFirstEntry(page) {
  const preview = await openPreview(page)
  await preview.tapControl('ગુજરાતી')
  await preview.tapControl('બેકઅપ વગર આગળ વધો')
  await preview.tapControl('પહેલું ખેતર ઉમેરો')
  await preview.typeText('ખેતરનું નામ', 'ઉગમણું')
  await preview.tapControl('સાચવો')
  await preview.tapControl('કપાસ')
  await preview.tapControl('બોલીને લખો')
  await preview.speakTranscript('પાંચ હજારનું ખાતર')
  return preview
}

test("a new user's first spoken entry survives a restart", async ({ page }) => {
  const { phone, tapControl } = await speakFirstEntry(page)
  await tapControl('સાચવો')
  const cropRow = phone.getByRole('button', { name: 'કપાસ, ઉગમણું, −₹5,000' })
  await expect(cropRow).toBeVisible()

  await page.reload()

  await expect(cropRow).toBeVisible()
})

test('the preview of a spoken entry fits above its buttons without scrolling', async ({ page }) => {
  const { phone } = await speakFirstEntry(page)

  const lastRow = await phone.getByRole('button', { name: 'જથ્થો, ઉધાર, નોંધ' }).boundingBox()
  const saveButton = await phone.getByRole('button', { name: 'સાચવો', exact: true }).boundingBox()

  expect(lastRow.y + lastRow.height).toBeLessThan(saveButton.y)
})
