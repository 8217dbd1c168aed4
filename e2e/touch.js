const STEPS = 16;
/** Lifting while still moving starts a fling, and Chromium spends the next tap on stopping it. */
const REST_MS = 200;

/** Puts a real finger on an element, `across` its width from 0 to 1. With `thenByY` it lands already moving. */
export async function touch({ page, devtools }, locator, across = 0.5, { thenByY = 0 } = {}) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const point = { x: box.x + box.width * across, y: box.y + box.height / 2 };
  const send = (type, touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const landing = send('touchStart', [{ ...point }]);
  point.y += thenByY;
  await Promise.all([landing, thenByY && send('touchMove', [point])]);
  return {
    hold: ms => page.waitForTimeout(ms),
    lift: () => page.waitForTimeout(REST_MS).then(() => send('touchEnd', [])),
    async move(byX, byY) {
      for (let step = 0; step < STEPS; step++) {
        point.x += byX / STEPS;
        point.y += byY / STEPS;
        await send('touchMove', [point]);
        await page.waitForTimeout(20);
      }
    },
  };
}

const BETWEEN_TAPS_MS = 150;
/** Longer than the shield stays up. */
const AFTERWARDS_MS = 700;

/** Taps the middle of an element twice. */
export async function doubleTap({ page }, locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(BETWEEN_TAPS_MS);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(AFTERWARDS_MS);
}
