import type { Page } from 'playwright-core';

/** The page counts as still after this long without a change to its elements. */
const QUIET_PERIOD_MS = 300;
/** A spinner never stops. */
const STILLNESS_TIMEOUT_MS = 3000;

/** Waits for fonts, and for JavaScript-driven animations such as the needle and sheets. */
export async function waitUntilStill(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      await document.fonts.ready;
      await new Promise((resolve) => {
        setTimeout(resolve, timeoutMs);
        let timerId = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(timerId);
          timerId = setTimeout(resolve, quietPeriodMs);
        }).observe(document, { subtree: true, childList: true, attributes: true });
      });
    },
    [QUIET_PERIOD_MS, STILLNESS_TIMEOUT_MS],
  );
}
