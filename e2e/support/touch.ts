import type { Page } from '@playwright/test'

type Finger = { fromX: number; toX: number }

const STEP_COUNT = 12
const TOUCH_Y = 420

/** Drags fingers horizontally and simultaneously. Playwright's own touchscreen can only tap. */
export async function dragFingers(page: Page, fingers: Finger[]): Promise<void> {
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = fingers.map(({ fromX, toX }, id) => ({
      id,
      x: fromX + ((toX - fromX) * step) / STEP_COUNT,
      y: TOUCH_Y,
    }))
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
