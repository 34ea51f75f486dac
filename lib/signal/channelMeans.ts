export type ChannelMeans = { red: number; green: number; blue: number };

export type PixelLayout = {
  width: number;
  height: number;
  /** Row stride, which may include padding after the last pixel. */
  bytesPerRow: number;
  bytesPerPixel: 3 | 4;
  /** Order of the first three bytes of a pixel. A fourth byte is ignored. */
  channelOrder: 'rgb' | 'bgr';
};

/**
 * Returns the mean of each channel, from 0 to 255, over an even grid of about 12,000 pixels. That
 * many keep the quantisation error near 0.003 levels, where a pulse is about one level.
 * Returns null when `layout` is empty or does not fit `pixels`.
 */
export function computeChannelMeans(
  pixels: Uint8Array | Uint8ClampedArray,
  layout: PixelLayout
): ChannelMeans | null {
  'worklet';
  const targetSampleCount = 128 * 96;
  const { width, height, bytesPerRow, bytesPerPixel } = layout;
  const rowLength = width * bytesPerPixel;
  const requiredLength = (height - 1) * bytesPerRow + rowLength;
  const isValid =
    width > 0 && height > 0 && bytesPerRow >= rowLength && pixels.length >= requiredLength;
  if (!isValid) return null;

  // An odd step visits every phase of a 2×2 chroma block or a power-of-two dither pattern.
  const step = Math.ceil(Math.sqrt((width * height) / targetSampleCount)) | 1;
  const byteStep = step * bytesPerPixel;
  let firstSum = 0;
  let secondSum = 0;
  let thirdSum = 0;
  for (let rowIndex = 0; rowIndex < height; rowIndex += step) {
    const rowStart = rowIndex * bytesPerRow;
    const rowEnd = rowStart + rowLength;
    for (let offset = rowStart; offset < rowEnd; offset += byteStep) {
      firstSum += pixels[offset];
      secondSum += pixels[offset + 1];
      thirdSum += pixels[offset + 2];
    }
  }

  const sampleCount = Math.ceil(width / step) * Math.ceil(height / step);
  const isRedFirst = layout.channelOrder === 'rgb';
  return {
    red: (isRedFirst ? firstSum : thirdSum) / sampleCount,
    green: secondSum / sampleCount,
    blue: (isRedFirst ? thirdSum : firstSum) / sampleCount,
  };
}
