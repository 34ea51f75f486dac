import {
  DARK_PALETTE,
  EYES_CLOSED_PALETTE,
  FOREGROUND_ROLES,
  LIGHT_PALETTE,
} from '@/constants/palettes';
import { applyAlpha } from '@/lib/color';

const CHIP_ROLES = ['textSecondary', 'success', 'warning', 'reset'];

function parseColor(color: string) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g)!.map(Number);
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g)!.map((byte) => parseInt(byte, 16));
  return [red, green, blue, alpha / 255];
}

/** Returns the WCAG luminance of `layers`, bottom first. */
function getLuminance(layers: string[]) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map((level, index) => level + above[3] * (above[index] - level))
    )
    .map((level) => level / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color: string, backgroundLayers: string[]) {
  const ratio = (getLuminance([color]) + 0.05) / (getLuminance(backgroundLayers) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

// axe cannot compute contrast over gradients, so these tests composite the layers themselves.
describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
  describe.each(['pageTop', 'pageEdge'] as const)('over %s', (pageRole) => {
    const page = [palette[pageRole]];
    const cards = [
      [...page, palette.card],
      [...page, palette.card, palette.cardHighlight],
    ];

    test.each(FOREGROUND_ROLES)(
      '%s has a contrast of 4.5 on bars, cards and its own chip',
      (role) => {
        const chips = [[palette.pageTop], ...cards].map((card) => [
          ...card,
          applyAlpha(palette[role], 0.1),
        ]);
        for (const layers of [
          [palette.bar],
          ...cards,
          ...(CHIP_ROLES.includes(role) ? chips : []),
        ]) {
          expect(getContrast(palette[role], layers)).toBeGreaterThanOrEqual(4.5);
        }
      }
    );

    test.each(['text', 'textSecondary'] as const)(
      '%s has a contrast of 4.5 on the page and on insets',
      (role) => {
        for (const layers of [page, ...cards.map((card) => [...card, palette.inset])]) {
          expect(getContrast(palette[role], layers)).toBeGreaterThanOrEqual(4.5);
        }
      }
    );

    test('error text has a contrast of 4.5 on the page', () => {
      expect(getContrast(palette.error, page)).toBeGreaterThanOrEqual(4.5);
    });

    test.each(FOREGROUND_ROLES.slice(2))('text has a contrast of 4.5 on a %s fill', (role) => {
      for (const layers of [page, ...cards]) {
        expect(
          getContrast(palette.text, [...layers, applyAlpha(palette[role], 0.3)])
        ).toBeGreaterThanOrEqual(4.5);
      }
    });
  });
});

test.each(['text', 'textSecondary', 'warning'] as const)(
  'eyes-closed %s has a contrast of 4.5',
  (role) => {
    expect(
      getContrast(EYES_CLOSED_PALETTE[role], [EYES_CLOSED_PALETTE.pageTop])
    ).toBeGreaterThanOrEqual(4.5);
  }
);
