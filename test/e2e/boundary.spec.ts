import { expect, test } from '@playwright/test'

import { openPreview } from './preview'

async function openBoundaryEditor(page) {
  const preview = await openPreview(page)
  await preview.loadSampleFarm('en')
  await preview.tapControl('Fields')
  await preview.tapControl('River plot')
  await preview.tapControl('Mark the boundary')
  return preview
}

test('a square made by tapping and dragging on the canvas measures 2.50 bigha', async ({
  page,
}) => {
  const { phone, tapControl } = await openBoundaryEditor(page)
  await tapControl('Draw')
  const canvas = phone.getByRole('img', { name: 'Map of the boundary' })

  // 159 px is 63.6 m.
  for (const [x, y] of [
    [80, 40],
    [239, 40],
    [180, 150],
    [80, 199],
  ]) {
    await canvas.click({ position: { x, y } })
  }
  await canvas.dragTo(canvas, {
    sourcePosition: { x: 180, y: 150 },
    targetPosition: { x: 239, y: 199 },
  })

  await expect(phone.getByText('2.50 bigha')).toBeVisible()
})

test('a replayed walk survives a reload before it is saved', async ({ page }) => {
  const { phone, panel, tapControl } = await openBoundaryEditor(page)
  await tapControl('Start')
  await panel.getByRole('button', { name: 'Good accuracy' }).click()
  await expect(panel.getByText('No replay running')).toBeVisible({ timeout: 120_000 })

  await page.reload()
  await tapControl('Fields')
  await tapControl('River plot')
  await tapControl('A boundary you marked is not saved yet. Tap to finish it.')

  await expect(phone.getByText('2.65 bigha')).toBeVisible()
})
