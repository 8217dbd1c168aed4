const STEPS = 16;

/** Puts a real finger on an element, `across` its width from 0 to 1. */
export async function touch({ page, devtools }, locator, across = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const point = { x: box.x + box.width * across, y: box.y + box.height / 2 };
  const send = (type, touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [point]);
  return {
    hold: ms => page.waitForTimeout(ms),
    lift: () => send('touchEnd', []),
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
