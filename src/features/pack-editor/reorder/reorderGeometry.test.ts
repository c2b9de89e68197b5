import {
  findTargetIndex,
  getAutoScrollVelocity,
  getShiftDirection,
  moveItem,
} from './reorderGeometry';

const ROW_LAYOUTS = [
  { y: 0, height: 100 },
  { y: 100, height: 100 },
  { y: 200, height: 200 },
  { y: 400, height: 100 },
];

test.each([
  [-500, 0],
  [49, 0],
  [51, 1],
  [199, 1],
  [201, 2],
  [351, 3],
  [5000, 3],
])('row 1 dragged to y = %d targets index %d', (y, expectedIndex) => {
  expect(findTargetIndex(1, { y, height: 100 }, (index) => ROW_LAYOUTS[index])).toBe(expectedIndex);
});

test('the other rows shift to the positions that the drop gives them', () => {
  const indices = [0, 1, 2, 3];
  for (const fromIndex of indices) {
    for (const toIndex of indices) {
      const order = moveItem(indices, fromIndex, toIndex);
      expect(indices.map((index) => order.indexOf(index))).toEqual(
        indices.map((index) =>
          index === fromIndex ? toIndex : index + getShiftDirection(index, fromIndex, toIndex),
        ),
      );
    }
  }
});

test('the list scrolls only near the edge that the drag approaches, and faster when closer', () => {
  expect(getAutoScrollVelocity(300, 600, 1)).toBeCloseTo(0);
  expect(getAutoScrollVelocity(590, 600, -1)).toBeCloseTo(0);
  expect(getAutoScrollVelocity(10, 600, -1)).toBeLessThan(0);
  expect(getAutoScrollVelocity(590, 600, 1)).toBeGreaterThan(getAutoScrollVelocity(550, 600, 1));
});
