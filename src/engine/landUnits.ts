import landUnits from '../rules/landUnits.json';

export const LAND_UNITS = ['hectare', 'acre', 'guntha', 'cent', 'kanal', 'bigha'] as const;
export type LandUnit = (typeof LAND_UNITS)[number];

const HECTARE_DECIMAL_COUNT = 4;
const hectaresPerBighaByState: Record<string, number> = landUnits.hectaresPerBighaByState;

function getPresetBigha(stateCode: string | null): number | null {
  return stateCode === null ? null : (hectaresPerBighaByState[stateCode] ?? null);
}

/** Whether the State has one standard bigha. Elsewhere its size varies by district. */
export function hasPresetBigha(stateCode: string | null): boolean {
  return getPresetBigha(stateCode) !== null;
}

/** Returns null for a bigha of unknown size. A State's preset overrides `bighasPerAcre`. */
export function getHectaresPerUnit(
  unit: LandUnit,
  { stateCode, bighasPerAcre }: { stateCode: string | null; bighasPerAcre: number | null },
): number | null {
  const { hectaresPerUnit } = landUnits;
  if (unit !== 'bigha') return hectaresPerUnit[unit];
  const hasCustomBigha = bighasPerAcre !== null && bighasPerAcre > 0;
  return (
    getPresetBigha(stateCode) ?? (hasCustomBigha ? hectaresPerUnit.acre / bighasPerAcre : null)
  );
}

/** Rounds to 4 decimals, which is one square metre. */
export function convertToHectares(value: number, hectaresPerUnit: number): number {
  return Number((value * hectaresPerUnit).toFixed(HECTARE_DECIMAL_COUNT));
}
