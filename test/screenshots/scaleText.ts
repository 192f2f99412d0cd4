import type { Page } from 'playwright-core';

import { waitUntilStill } from './waitUntilStill';

async function exemptFixedSizeText(page: Page): Promise<void> {
  // react-native-web leaves the prop out of the DOM, so it is read from the element's React fiber.
  await page.locator('div[dir="auto"]').evaluateAll((elements) => {
    for (const element of elements) {
      let [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      do fiber = fiber?.return;
      while (
        fiber &&
        typeof fiber.type !== 'string' &&
        fiber.memoizedProps?.allowFontScaling !== false
      );
      if (fiber?.memoizedProps?.allowFontScaling === false)
        element.style.setProperty('text-size-adjust', '100%');
    }
  });
}

/** Enlarges text as the system setting does on a phone, sparing text with `allowFontScaling` off. */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await exemptFixedSizeText(page);
  await page.addStyleTag({ content: `html { text-size-adjust: ${textScale * 100}% }` });
  // The new layout can mount further text.
  await waitUntilStill(page);
  await exemptFixedSizeText(page);
}
