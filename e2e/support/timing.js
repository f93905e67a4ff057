import { API_URL } from './addresses';

const CPU_THROTTLING_RATE = 4;
const SAMPLE_COUNT = 3;
const IDLE_DELAY_MS = 1500;

/** Runs in the page: resolves to the time from clicking `element` to the frame that has `text`. */
function timeClick(element, text) {
  return new Promise((resolve) => {
    const startTime = performance.now();
    function checkFrame() {
      if (document.body.textContent.includes(text)) resolve(performance.now() - startTime);
      else requestAnimationFrame(checkFrame);
    }
    element.click();
    requestAnimationFrame(checkFrame);
  });
}

/**
 * Prints the median time from a tap until `expectedText` is rendered, with the CPU throttled, and
 * the API reads of the last sample. `launchApp` opens the app and returns the locator to tap.
 * `expectedText` must not be on the page before the tap.
 */
export async function measureTimeToContent(page, screenName, { launchApp, expectedText }) {
  const devToolsSession = await page.context().newCDPSession(page);
  const setCpuThrottling = (rate) =>
    devToolsSession.send('Emulation.setCPUThrottlingRate', { rate });
  const durations = [];
  let requestCount = 0;
  page.on('request', (request) => {
    if (request.method() === 'GET' && request.url().startsWith(API_URL)) requestCount += 1;
  });
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const target = await launchApp();
    await target.waitFor();
    await page.waitForTimeout(IDLE_DELAY_MS);
    await setCpuThrottling(CPU_THROTTLING_RATE);
    requestCount = 0;
    durations.push(await target.evaluate(timeClick, expectedText));
    await setCpuThrottling(1);
  }
  const median = durations.sort((first, second) => first - second)[Math.floor(SAMPLE_COUNT / 2)];
  console.log(`${screenName}: ${Math.round(median)} ms to content, ${requestCount} requests`);
}
