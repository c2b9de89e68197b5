import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `assertCondition` until it passes, and rethrows its error after `timeoutMs`. */
export async function waitUntil(assertCondition: () => unknown, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    // Compared before the attempt, so that a slow machine cannot fail one that started in time.
    const isLastAttempt = Date.now() >= deadlineMs;
    try {
      await assertCondition();
      return;
    } catch (error) {
      if (isLastAttempt) throw error;
    }
    await sleep(50);
  }
}
