import type { Page } from '@playwright/test';

/** Returns a function that reads the number of React commits. Call before `page.goto`. */
export async function installReactCommitCounter(page: Page) {
  await page.addInitScript(() => {
    window.reactCommitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.reactCommitCount++,
    };
  });
  return (): Promise<number> => page.evaluate(() => window.reactCommitCount);
}
