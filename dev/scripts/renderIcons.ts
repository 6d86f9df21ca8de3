// Renders constants/logo.ts to the launcher and splash images in assets/.

import { chromium } from '@playwright/test'

import { LOGO_PATHS } from '@/constants/logo'
import { COLORS, GRADIENTS } from '@/constants/theme'

import { findChromium } from './findChromium'

const IMAGES = [
  { path: 'assets/icon.png', margin: 10, background: GRADIENTS.hero[0] },
  // A launcher may crop an adaptive icon to a circle of 61% of its width.
  { path: 'assets/adaptive-icon.png', margin: 40, background: 'transparent' },
]

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
  for (const { path, margin, background } of IMAGES) {
    const size = 100 + 2 * margin
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg viewBox="${-margin} ${-margin} ${size} ${size}" style="display: block">
          <path d="${LOGO_PATHS.pages}" fill="${COLORS.onDark}" />
          <path d="${LOGO_PATHS.sprout}" fill="${COLORS.lime}" />
        </svg>
      </body>`)
    await page.screenshot({ path, omitBackground: true })
  }
  await browser.close()
}

void main()
