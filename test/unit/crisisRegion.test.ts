import { getCrisisRegion } from '@/lib/crisisRegion';

test.each([
  [null, 'US', ['911'], '988'],
  [null, 'CA', ['911'], '988'],
  [null, 'GB', ['999'], '116 123'],
  [null, 'IE', ['112', '999'], '116 123'],
  [null, 'AU', ['000'], '13 11 14'],
  [null, 'NZ', ['111'], '1737'],
  [null, 'IN', ['112'], '14416'],
  [null, 'DE', ['112'], undefined],
  [null, 'BR', [], undefined],
  [null, null, [], undefined],
  ['AU', 'US', ['000'], '13 11 14'],
  ['unknown-id', 'US', ['911'], '988'],
])(
  'choice %s on a device in %s gives %j and %s',
  (chosenId, countryCode, emergencyNumbers, crisisNumber) => {
    const region = getCrisisRegion(chosenId, countryCode);
    expect([region.emergencyNumbers, region.crisisLine?.number]).toEqual([
      emergencyNumbers,
      crisisNumber,
    ]);
  }
);
