import { createRandom } from '@/lib/random';
import { computeChannelMeans, type PixelLayout } from '@/lib/signal/channelMeans';

const PADDED_LAYOUT: PixelLayout = {
  width: 2,
  height: 2,
  bytesPerRow: 10,
  bytesPerPixel: 4,
  channelOrder: 'rgb',
};
/** The last row has no padding, as in an Android plane. */
const PADDED_PIXELS = Uint8Array.from([
  200, 40, 10, 255, 201, 40, 10, 255, 99, 99, 200, 41, 10, 255, 200, 41, 10, 255,
]);

test.each([
  ['rgb', { red: 200.25, green: 40.5, blue: 10 }],
  ['bgr', { red: 10, green: 40.5, blue: 200.25 }],
] as const)('reads %s pixels and skips alpha and row padding', (channelOrder, expected) => {
  expect(computeChannelMeans(PADDED_PIXELS, { ...PADDED_LAYOUT, channelOrder })).toEqual(expected);
});

test('reads three-byte pixels', () => {
  const layout: PixelLayout = { ...PADDED_LAYOUT, height: 1, bytesPerRow: 6, bytesPerPixel: 3 };
  expect(computeChannelMeans(Uint8Array.from([1, 2, 3, 3, 4, 5]), layout)).toEqual({
    red: 2,
    green: 3,
    blue: 4,
  });
});

test.each([{ width: 0 }, { height: 0 }, { height: 3 }, { bytesPerRow: 0 }, { width: NaN }])(
  'returns null for a layout with %o',
  (overrides) => {
    expect(computeChannelMeans(PADDED_PIXELS, { ...PADDED_LAYOUT, ...overrides })).toBeNull();
  }
);

test.each([
  [640, 480],
  [480, 640],
  [1280, 720],
  [353, 289],
])('a subsampled %d×%d frame resolves a fiftieth of a level', (width, height) => {
  const random = createRandom(width);
  const pixels = new Uint8Array(width * height * 4);
  for (let offset = 0; offset < pixels.length; offset += 4) pixels[offset] = 180.37 + random();
  const means = computeChannelMeans(pixels, {
    ...PADDED_LAYOUT,
    width,
    height,
    bytesPerRow: width * 4,
  });
  expect(Math.abs((means?.red ?? NaN) - 180.37)).toBeLessThan(0.02);
});
