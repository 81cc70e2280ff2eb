import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 250;
const MAX_WAIT_MS = 5000;

/** Waits until fonts have loaded and the DOM has stopped changing, for at most 5 s. */
export function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(
    async ({ quietPeriodMs, maxWaitMs }) => {
      await document.fonts.ready;
      const startTime = performance.now();
      let lastChangeTime = startTime;
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      do {
        await new Promise(requestAnimationFrame);
        if (devControls.isFetching()) lastChangeTime = performance.now();
      } while (
        performance.now() - lastChangeTime < quietPeriodMs &&
        performance.now() - startTime < maxWaitMs
      );
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, maxWaitMs: MAX_WAIT_MS },
  );
}

/** The largest height, in pixels, that a scrollable element hides. */
export function getScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollables = [...document.querySelectorAll('div')].filter((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    return Math.max(
      0,
      ...scrollables.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

/**
 * Approximates the phone's text size setting: reports `factor` as `fontScale`, then scales the text
 * that is currently rendered. The browser ignores `maxFontSizeMultiplier`.
 */
export async function scaleText(page: Page, factor: number): Promise<void> {
  await page.evaluate((scale) => {
    devControls.setFontScale(scale);
    visualViewport?.dispatchEvent(new Event('resize'));
  }, factor);
  await waitForStableLayout(page);
  await page.evaluate((scale) => {
    const sizes = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => !/ionicons/i.test(fontFamily));
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, factor);
}
