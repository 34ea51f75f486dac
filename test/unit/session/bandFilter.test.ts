import { createBandFilter } from '@/lib/session/bandFilter';

function listChanges(bands) {
  const filter = createBandFilter();
  return bands.flatMap((band, second) => filter.pushBand(band, second * 1000) ?? []);
}

const repeatBand = (band, seconds) => Array(seconds).fill(band);

test('a band that holds for 10 s is one change in its direction', () => {
  expect(listChanges(['low', 'high', 'medium'].flatMap((band) => repeatBand(band, 15)))).toEqual([
    'bandUp',
    'bandDown',
  ]);
});

test('a score that alternates across a boundary is no change', () => {
  const alternatingBands = ['high', 'medium', 'high', 'medium'].flatMap((band) =>
    repeatBand(band, 9)
  );
  expect(listChanges([...repeatBand('medium', 15), ...alternatingBands])).toEqual([]);
});

test('the first band after a gap is no change', () => {
  expect(listChanges([...repeatBand('low', 15), null, ...repeatBand('high', 15)])).toEqual([]);
});
