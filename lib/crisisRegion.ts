import crisisRegions from '@/content/crisisRegions.json';

export type CrisisRegion = {
  id: string;
  name: string;
  countryCodes: string[];
  emergencyNumbers: string[];
  crisisLine: { name: string; number: string; acceptsText: boolean } | null;
};

/** The last region has no numbers and covers every other country. */
export const CRISIS_REGIONS: CrisisRegion[] = crisisRegions;

export function getCrisisRegion(
  chosenId: string | null,
  deviceCountryCode: string | null
): CrisisRegion {
  return (
    CRISIS_REGIONS.find((region) => region.id === chosenId) ??
    CRISIS_REGIONS.find((region) => region.countryCodes.includes(deviceCountryCode ?? '')) ??
    CRISIS_REGIONS[CRISIS_REGIONS.length - 1]
  );
}
