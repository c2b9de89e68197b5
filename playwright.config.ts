import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromium';

const DISABLED_CHROMIUM_FEATURES = [
  // Each test's window would start renderers for Chromium's own interface: 40% of a short test.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // The switch replaces Playwright's own, whose automation relies on these.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'PaintHolding',
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/setUpWebBuilds.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
  },
});
