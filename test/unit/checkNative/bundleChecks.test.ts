import { checkBundle } from '@/scripts/checkNative/bundleChecks';
import { formatSizeReport } from '@/scripts/checkNative/sizeReport';

const VALID = {
  sizeBytes: 2_000_000,
  modulePaths: ['/index.ts', '/platform/deviceServices.ts', '/node_modules/library/dev/index.js'],
  assets: [
    { fileName: 'Ionicons.ttf', sizeBytes: 390_000 },
    { fileName: 'Nunito_700Bold.ttf', sizeBytes: 130_000 },
    { fileName: 'inhale.wav', sizeBytes: 40_000 },
  ],
};

test('accepts a production bundle', () => {
  expect(checkBundle(VALID)).toEqual([]);
});

test.each(['/dev/fakeWatch.ts', '/test/fakes/fakeClock.ts', '/scripts/chromium.ts'])(
  'rejects the module %s',
  (modulePath) => {
    expect(checkBundle({ ...VALID, modulePaths: [...VALID.modulePaths, modulePath] })).toEqual([
      `Non-production module in the bundle: ${modulePath}`,
    ]);
  }
);

test('rejects a source map whose paths are not relative to the project', () => {
  expect(checkBundle({ ...VALID, modulePaths: ['/project/index.ts'] })).toEqual([
    'Source map does not list /index.ts',
  ]);
});

test.each(['MaterialSymbols_400Regular.ttf', 'Nunito_300Light.ttf', 'Other.otf'])(
  'rejects the font %s',
  (fileName) => {
    expect(checkBundle({ ...VALID, assets: [{ fileName, sizeBytes: 1 }] })).toEqual([
      `Unexpected font: ${fileName}`,
    ]);
  }
);

test('reports sizes by asset type', () => {
  expect(formatSizeReport(VALID).replace(/ +/g, ' ').split('\n')).toEqual([
    ' JavaScript (3 modules) 2000 kB',
    ' .ttf (2) 520 kB',
    ' .wav (1) 40 kB',
    ' Total 2560 kB',
  ]);
});
