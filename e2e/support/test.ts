import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Runs against the dev entry's build in a fresh profile, and fails on a console error. */
export const test = baseTest.extend<{ allowedConsoleErrors: RegExp | null; consoleGuard: void }>({
  baseURL: async ({}, provide) => provide(process.env.E2E_DEMO_URL),
  allowedConsoleErrors: [null, { option: true }],
  consoleGuard: [
    async ({ context, allowedConsoleErrors }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await provide();
      expect(errors.filter((text) => !allowedConsoleErrors?.test(text))).toEqual([]);
    },
    { auto: true },
  ],
});
