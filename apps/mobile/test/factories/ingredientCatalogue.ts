import type { ActiveIngredient, IngredientCatalogue } from '../../src/features/treatments/ingredients';

function buildIngredient(
  name: string,
  fracCode: string,
  overrides: Partial<ActiveIngredient> = {},
): ActiveIngredient {
  return {
    name,
    fracCode,
    aliases: [name.toLowerCase()],
    mobility: 'contact',
    depositLimits: { rainLimitMm: 20, newLeafLimit: 3 },
    targets: ['downy_mildew'],
    partialTargets: [],
    typicalProtectionDays: 8,
    curativeActions: [],
    containsCopper: false,
    withdrawnInEu: false,
    ...overrides,
  };
}

export function buildIngredientCatalogue(): IngredientCatalogue {
  return {
    id: 'current',
    ingredients: [
      buildIngredient('Copper', 'M01', {
        aliases: ['copper', 'rame', 'caldo bordeles'],
        partialTargets: ['black_rot'],
        containsCopper: true,
      }),
      buildIngredient('Sulphur', 'M02', { aliases: ['sulphur', 'soufre'], targets: ['powdery_mildew'] }),
      buildIngredient('Mancozeb', 'M03', { withdrawnInEu: true }),
      buildIngredient('Metalaxyl-M', '4', {
        aliases: ['metalaxyl'],
        mobility: 'systemic',
        depositLimits: { rainLimitMm: null, newLeafLimit: 4.5 },
      }),
    ],
    resistanceGroups: [{ name: 'Phenylamide', fracCodes: ['4'], seasonLimit: 2 }],
    unknownDepositLimits: { rainLimitMm: 25, newLeafLimit: 3 },
    minCoveredAreaPct: 90,
    copperAnnualLimitKgHa: 4,
    copperPeriodLimitKgHa: 28,
    copperPeriodYears: 7,
  };
}
