import { enlargeImage } from './enlargeImage';

const createImage = (width, values) => ({
  width,
  height: values.length / width,
  pixels: new Uint8Array(values.flatMap((value) => [value, 0, 0, 255])),
});

test('each pixel becomes a square', () => {
  expect(enlargeImage(createImage(2, [1, 2, 3, 4]), 2)).toEqual(
    createImage(4, [1, 1, 2, 2, 1, 1, 2, 2, 3, 3, 4, 4, 3, 3, 4, 4]),
  );
});
