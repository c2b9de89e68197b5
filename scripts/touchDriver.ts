import type { Page } from '@playwright/test';

export interface TouchPoint {
  x: number;
  y: number;
}

export interface TouchDriver {
  /** `points` lists every finger that is down. A finger's id is its index. */
  startTouch(...points: TouchPoint[]): Promise<void>;
  moveTouch(...points: TouchPoint[]): Promise<void>;
  /** Lifts every finger. */
  endTouch(): Promise<void>;
  cancelTouch(): Promise<void>;
  /** Drags one finger through `points`, with one event per point. */
  dragFinger(points: TouchPoint[]): Promise<void>;
}

/** Sends real multi-touch events through the DevTools protocol. */
export async function createTouchDriver(page: Page): Promise<TouchDriver> {
  const session = await page.context().newCDPSession(page);
  const createDispatcher =
    (type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel') =>
    async (...points: TouchPoint[]): Promise<void> => {
      const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    };
  const driver: TouchDriver = {
    startTouch: createDispatcher('touchStart'),
    moveTouch: createDispatcher('touchMove'),
    endTouch: createDispatcher('touchEnd'),
    cancelTouch: createDispatcher('touchCancel'),
    async dragFinger([firstPoint, ...otherPoints]) {
      await driver.startTouch(firstPoint);
      for (const point of otherPoints) await driver.moveTouch(point);
      await driver.endTouch();
    },
  };
  return driver;
}
