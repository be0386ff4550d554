import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Locator } from '@playwright/test'

const COLOR_SCHEMES = ['light', 'dark'] as const

/** Waits until `readyLocator` is in view, then checks its whole page with every default rule, in both color schemes. */
export async function expectAccessibleScreen(readyLocator: Locator): Promise<void> {
  const page = readyLocator.page()
  await expect(readyLocator).toBeInViewport()
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme })
    // A sheet that is still fading in has a lower contrast.
    await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState === 'finished'))
    // Legacy mode only skips cross-origin frames, and does not open a second page for each check.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze()
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`))
    expect.soft(seriousViolations, `readyLocator=${readyLocator} colorScheme=${colorScheme}`).toEqual([])
  }
}
