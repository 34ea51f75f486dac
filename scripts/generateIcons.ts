import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'images');
/** Side of the square in which all artwork is drawn. */
const CANVAS_SIZE = 1024;
const CENTRE = CANVAS_SIZE / 2;
/** An adaptive icon is 108 dp wide, of which a launcher shows the middle 72 dp. */
const ADAPTIVE_ICON_SCALE = 72 / 108;
const ORB = { centreY: 476, radius: 216 };
const WAVE = { length: 820, amplitude: 40, sampleStep: 8 };

type Palette = {
  sky: [top: string, horizon: string];
  orb: [top: string, middle: string, bottom: string];
  halo: string;
  /** The orb's light on the waves. */
  reflection: string;
  /** Back to front. */
  waves: { crest: string; top: string; bottom: string }[];
};

const DARK_PALETTE: Palette = {
  sky: ['#020818', '#0A2D68'],
  orb: ['#F2FFFF', '#6FF1F7', '#05C4E0'],
  halo: '#05D9E8',
  reflection: '#3FEAF5',
  waves: [
    { crest: '#D5FCFF', top: '#2A6BE0', bottom: '#123A9C' },
    { crest: '#8FDCFF', top: '#1A4BBE', bottom: '#0A266E' },
    { crest: '#5AA7FF', top: '#0F3288', bottom: '#05163E' },
  ],
};

const LIGHT_PALETTE: Palette = {
  sky: ['#FEFEFF', '#CFE3FB'],
  orb: ['#9FF6FA', '#2ADCEA', '#05A9CC'],
  halo: '#14C8DC',
  reflection: '#D5FCFF',
  waves: [
    { crest: '#FFFFFF', top: '#9CCBFF', bottom: '#5AA7FF' },
    { crest: '#CFE6FF', top: '#4A96F5', bottom: '#2A68DC' },
    { crest: '#8FC2FF', top: '#1F56D0', bottom: '#153E9E' },
  ],
};

function drawStops(colors: string[], offsets: number[]): string {
  return colors
    .map((color, index) => `<stop offset="${offsets[index]}" stop-color="${color}"/>`)
    .join('');
}

function drawOrbCircle(radius: number, attributes: string): string {
  return `<circle cx="${CENTRE}" cy="${ORB.centreY}" r="${radius}" ${attributes}/>`;
}

/** Returns the path data of a sine that extends `halfWidth` to each side of the centre. */
function getWavePath(baselineY: number, phaseTurns: number, halfWidth: number): string {
  const points: string[] = [];
  for (let offsetX = -halfWidth; offsetX <= halfWidth; offsetX += WAVE.sampleStep) {
    const angle = 2 * Math.PI * (offsetX / WAVE.length + phaseTurns);
    points.push(`${CENTRE + offsetX} ${(baselineY + WAVE.amplitude * Math.sin(angle)).toFixed(2)}`);
  }
  return `M${points.join('L')}`;
}

/** Extends past the canvas, as the waves do, to fill the margin of an adaptive icon. */
function drawSky({ sky }: Palette): string {
  return `
    <linearGradient id="sky" x2="0" y2="${CANVAS_SIZE}" gradientUnits="userSpaceOnUse">
      ${drawStops(sky, [0, 0.7])}
    </linearGradient>
    <circle cx="${CENTRE}" cy="${CENTRE}" r="${CANVAS_SIZE * 2}" fill="url(#sky)"/>`;
}

function drawOrb({ orb, halo }: Palette): string {
  return `
    <radialGradient id="glow">
      ${drawStops([`${halo}80`, `${halo}2E`, `${halo}0C`, `${halo}00`], [0.44, 0.6, 0.8, 1])}
    </radialGradient>
    <radialGradient id="orb" cx="0.42" cy="0.1" r="0.9">
      ${drawStops(orb, [0, 0.52, 1])}
    </radialGradient>
    ${drawOrbCircle(ORB.radius * 2.15, 'fill="url(#glow)"')}
    ${drawOrbCircle(ORB.radius + 140, `fill="${halo}0D" stroke="${halo}47" stroke-width="6"`)}
    ${drawOrbCircle(ORB.radius + 68, `fill="${halo}1A" stroke="${halo}B3" stroke-width="8"`)}
    ${drawOrbCircle(ORB.radius, 'fill="url(#orb)"')}`;
}

function drawWaves({ waves, reflection }: Palette): string {
  return waves
    .map(({ crest, top, bottom }, index) => {
      const baselineY = 660 + index * 108;
      const crestPath = getWavePath(baselineY, -0.09 * index, CANVAS_SIZE);
      const bodyPath = `${crestPath}v${CANVAS_SIZE}h${-2 * CANVAS_SIZE}z`;
      const lightExtent = `cx="${CENTRE}" cy="${baselineY - 60}" gradientUnits="userSpaceOnUse"`;
      return `
        <radialGradient id="reflection${index}" r="400" ${lightExtent}>
          ${drawStops([`${reflection}80`, `${reflection}26`, `${reflection}00`], [0, 0.55, 1])}
        </radialGradient>
        <radialGradient id="crest${index}" r="560" ${lightExtent}>
          ${drawStops([crest, `${crest}1A`], [0.3, 1])}
        </radialGradient>
        <linearGradient id="wave${index}" x2="0" y1="${baselineY - WAVE.amplitude}"
          y2="${baselineY + 150}" gradientUnits="userSpaceOnUse">
          ${drawStops([top, bottom], [0, 1])}
        </linearGradient>
        <path d="${bodyPath}" fill="url(#wave${index})"/>
        <path d="${bodyPath}" fill="url(#reflection${index})" opacity="${0.7 * 0.55 ** index}"/>
        <path d="${crestPath}" fill="none" stroke="url(#crest${index})" stroke-width="8"/>`;
    })
    .join('');
}

function drawScene(palette: Palette): string {
  return drawSky(palette) + drawOrb(palette) + drawWaves(palette);
}

function drawRoundedScene(palette: Palette, cornerRadius: number): string {
  const outline = `width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}"`;
  return `
    <clipPath id="outline"><rect ${outline}/></clipPath>
    <g clip-path="url(#outline)">
      ${drawScene(palette)}
      <rect ${outline} fill="none" stroke="${palette.waves[1].top}" stroke-width="16"/>
    </g>`;
}

/** The one-colour mark, for the places where the system keeps only the alpha channel. */
function drawGlyph(color: string): string {
  const halfWidth = 408;
  const upperWavePath = getWavePath(672, 0, halfWidth);
  return `
    <mask id="aboveWaves" maskUnits="userSpaceOnUse" x="0" y="0">
      <path d="${upperWavePath}V0h${-2 * halfWidth}z" fill="white"/>
      <path d="${upperWavePath}" fill="none" stroke="black" stroke-width="224"/>
    </mask>
    <g fill="none" stroke="${color}" stroke-width="80" stroke-linecap="round">
      ${drawOrbCircle(ORB.radius + 60, `fill="${color}" mask="url(#aboveWaves)"`)}
      <path d="${upperWavePath}"/>
      <path d="${getWavePath(824, 0, 272)}"/>
    </g>`;
}

/** `scale` is the fraction of the image's width that the canvas occupies. */
const IMAGES: { name: string; sizePx: number; artwork: string; scale?: number }[] = [
  { name: 'icon', sizePx: 1024, artwork: drawScene(DARK_PALETTE) },
  {
    name: 'adaptive-background',
    sizePx: 432,
    artwork: drawSky(DARK_PALETTE),
    scale: ADAPTIVE_ICON_SCALE,
  },
  {
    name: 'adaptive-foreground',
    sizePx: 432,
    artwork: drawOrb(DARK_PALETTE) + drawWaves(DARK_PALETTE),
    scale: ADAPTIVE_ICON_SCALE,
  },
  { name: 'adaptive-monochrome', sizePx: 432, artwork: drawGlyph('white'), scale: 0.5 },
  { name: 'notification-icon', sizePx: 96, artwork: drawGlyph('white') },
  { name: 'shortcut-icon', sizePx: 432, artwork: drawGlyph(DARK_PALETTE.halo), scale: 0.46 },
  { name: 'favicon', sizePx: 96, artwork: drawRoundedScene(DARK_PALETTE, 230) },
  { name: 'splash-dark', sizePx: 720, artwork: drawRoundedScene(DARK_PALETTE, CENTRE) },
  { name: 'splash-light', sizePx: 720, artwork: drawRoundedScene(LIGHT_PALETTE, CENTRE) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, artwork, scale = 1 } of IMAGES) {
      const viewSize = CANVAS_SIZE / scale;
      const origin = CENTRE - viewSize / 2;
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`
        <body style="margin: 0">
          <svg style="display: block" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
            ${artwork}
          </svg>
        </body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
      console.log(`${name}.png: ${sizePx} px`);
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
