import fc from 'fast-check';

import { GestureMachine } from './GestureMachine';

/** The model covers x < 100. */
function createDriver() {
  const events: string[] = [];
  const createSpy = (name) => jest.fn(() => void events.push(name));
  const listener = {
    beginStroke: ({ x }) => x < 100 && events.push('begin') > 0,
    extendStroke: createSpy('extend'),
    commitStroke: createSpy('commit'),
    cancelStroke: createSpy('cancel'),
    updateHover: createSpy('hover'),
    undoEdit: createSpy('undo'),
    redoEdit: createSpy('redo'),
    dragView: createSpy('drag'),
    releaseDrag: createSpy('release'),
    panAndZoom: createSpy('panAndZoom'),
  };
  const machine = new GestureMachine(listener);
  return {
    events,
    listener,
    machine,
    pressPointer: (id, x, timeMs = 0, button?) =>
      machine.pressPointer({ id, x, y: 0, timeMs }, button),
    movePointer: (id, x, timeMs = 0) => machine.movePointer({ id, x, y: 0, timeMs }),
    releasePointer: (id, x, timeMs = 0) => machine.releasePointer({ id, x, y: 0, timeMs }),
  };
}

let driver: ReturnType<typeof createDriver>;
beforeEach(() => {
  driver = createDriver();
});

describe('one finger', () => {
  test('paints from the model, also after leaving it', () => {
    driver.pressPointer(0, 50);
    driver.movePointer(0, 150);
    driver.releasePointer(0, 160);
    expect(driver.events).toEqual(['begin', 'extend', 'extend', 'commit']);
  });

  test('does not extend a tap that rolls 2 dp', () => {
    driver.pressPointer(0, 50);
    driver.releasePointer(0, 52);
    expect(driver.events).toEqual(['begin', 'commit']);
  });

  test('drags the view from the background, also across the model', () => {
    driver.pressPointer(0, 150);
    driver.releasePointer(0, 50);
    expect(driver.events).toEqual(['drag', 'release']);
    expect(driver.listener.dragView).toHaveBeenCalledWith({ x: -100, y: 0 }, 0);
  });
});

describe.each([
  ['a late second finger', () => driver.pressPointer(1, 200, 5000)],
  ['a system cancellation', () => driver.machine.cancelPointers()],
])('%s', (_, interruptStroke) => {
  test.each([
    { path: [], expected: 'cancel' },
    { path: [61.9], expected: 'cancel' },
    { path: [62], expected: 'commit' },
    { path: [57, 50], expected: 'commit' },
    { path: [52, 48, 52, 48, 52], expected: 'cancel' },
  ])('gives $expected after the path 50, $path', ({ path, expected }) => {
    driver.pressPointer(0, 50);
    path.forEach((x) => driver.movePointer(0, x));
    interruptStroke();
    driver.releasePointer(0, path.at(-1) ?? 50, 5001);
    expect(driver.events.filter((name) => name !== 'extend')).toEqual(['begin', expected]);
  });
});

describe('a pinch', () => {
  beforeEach(() => {
    driver.pressPointer(0, 100);
    driver.pressPointer(1, 200);
    driver.movePointer(1, 205);
    driver.movePointer(1, 300);
  });

  test('reports the midpoints and the zoom, including the movement within the tap slop', () => {
    expect(driver.listener.panAndZoom.mock.calls).toEqual([
      [{ x: 150, y: 0 }, { x: 200, y: 0 }, 2],
    ]);
  });

  test('lasts until every finger lifts', () => {
    driver.releasePointer(1, 300);
    driver.movePointer(0, 50);
    driver.pressPointer(1, 20);
    driver.releasePointer(0, 50);
    driver.releasePointer(1, 20);
    expect(driver.events).toEqual(['panAndZoom', 'panAndZoom']);
    expect(driver.listener.panAndZoom).toHaveBeenLastCalledWith(
      { x: 100, y: 0 },
      { x: 50, y: 0 },
      1,
    );
  });
});

describe('a multi-finger tap', () => {
  test.each([
    { fingerCount: 2, downMs: 100, upMs: 250, offset: 7.9, expected: ['undo'] },
    { fingerCount: 3, downMs: 100, upMs: 250, offset: 7.9, expected: ['redo'] },
    { fingerCount: 4, downMs: 10, upMs: 50, offset: 0, expected: [] },
    { fingerCount: 2, downMs: 101, upMs: 200, offset: 0, expected: [] },
    { fingerCount: 2, downMs: 10, upMs: 251, offset: 0, expected: [] },
    { fingerCount: 2, downMs: 10, upMs: 50, offset: 8, expected: ['panAndZoom'] },
  ])('%j', ({ fingerCount, downMs, upMs, offset, expected }) => {
    driver.pressPointer(0, 0);
    for (let id = 1; id < fingerCount; id++) driver.pressPointer(id, id * 40, downMs);
    driver.releasePointer(0, offset, downMs);
    for (let id = 1; id < fingerCount; id++) driver.releasePointer(id, id * 40, upMs);
    expect(driver.events).toEqual(['begin', 'cancel', ...expected]);
  });
});

describe('a mouse', () => {
  test.each([
    ['secondary', ['drag', 'release']],
    ['middle', ['panAndZoom']],
  ])('moves the camera with the %s button over the model', (button, expected) => {
    driver.pressPointer(0, 50, 0, button);
    driver.releasePointer(0, 80);
    expect(driver.events).toEqual(expected);
  });

  test('hovers and zooms only outside a stroke', () => {
    const point = { x: 50, y: 0 };
    driver.machine.hoverPointer(point);
    driver.machine.scrollWheel(point, 2);
    driver.pressPointer(0, 50);
    driver.machine.hoverPointer(point);
    driver.machine.scrollWheel(point, 2);
    expect(driver.events).toEqual(['hover', 'panAndZoom', 'begin']);
  });
});

test('every stroke ends exactly once, whatever the event order', () => {
  const eventArbitrary = fc.tuple(
    fc.constantFrom('pressPointer', 'movePointer', 'releasePointer'),
    fc.nat(2),
    fc.nat(150),
  );
  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 40, size: 'max' }), (inputEvents) => {
      driver = createDriver();
      inputEvents.forEach(([method, id, x], index) => driver[method](id, x, index * 30));
      driver.machine.cancelPointers();
      expect(driver.events.join('')).toMatch(
        /^(begin(extend)*(commit|cancel)|drag|release|panAndZoom|undo|redo)*$/,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
