const STEP_COUNT = 10;

/** Touches the centre of `locator`, waits `holdMs`, moves by the offsets and lifts the finger. */
export async function dragByTouch(locator, { holdMs = 0, offsetX = 0, offsetY = 0 }) {
  const page = locator.page();
  const devToolsSession = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devToolsSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const getPoint = (progress) => ({
    x: x + width / 2 + progress * offsetX,
    y: y + height / 2 + progress * offsetY,
  });

  await dispatchTouch('touchStart', [getPoint(0)]);
  if (holdMs > 0) await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', [getPoint(step / STEP_COUNT)]);
  }
  await dispatchTouch('touchEnd', []);
}
