import { buildIngredientCatalogue } from '../../../../test/factories/ingredientCatalogue';
import { buildTreatment } from '../../../../test/factories/treatment';
import { buildUnit } from '../../../../test/factories/unit';
import { createFormatters } from '../../../formatting/createFormatters';
import { findTreatmentWarnings } from './findTreatmentWarnings';

const APPLIED_AT = '2026-06-20T08:00:00Z';
const METALAXYL = { product: 'Systemic 45', activeIngredient: 'Metalaxyl-M' };
const SULPHUR = { product: 'Sulphur 80', activeIngredient: 'Sulphur', targetDisease: 'powdery_mildew' };

function buildContext(draft = {}, history = [], overrides = {}) {
  return {
    unit: buildUnit(),
    appliedAt: APPLIED_AT,
    bbchStage: 65,
    drafts: [buildTreatment({ appliedAt: APPLIED_AT, ...draft })],
    history,
    catalogue: buildIngredientCatalogue(),
    formatters: createFormatters('metric'),
    ...overrides,
  };
}

function buildPastSpray(isoDate, overrides = {}) {
  return buildTreatment({ appliedAt: `${isoDate}T08:00:00Z`, ...overrides });
}

function findWarnings(draft, history?, overrides?) {
  return findTreatmentWarnings([buildContext(draft, history, overrides)]);
}

describe('coverage', () => {
  it('warns when under 90 % of the unit is treated', () => {
    expect(findWarnings({ areaHa: 1.6 })).toEqual([
      { title: 'Only part of the unit', message: expect.stringContaining('This covers 50% of North slope.') },
    ]);
  });

  it('accepts exactly 90 %', () => {
    expect(findWarnings({ areaHa: 2.88 })).toEqual([]);
  });

  it('adds a pass within 48 hours', () => {
    expect(findWarnings({ areaHa: 1.6 }, [buildPastSpray('2026-06-19', { areaHa: 1.6 })])).toEqual([]);
  });

  it('does not add a pass against another disease', () => {
    expect(findWarnings({ areaHa: 1.6 }, [buildPastSpray('2026-06-19', SULPHUR)])).toMatchObject([
      { title: 'Only part of the unit' },
    ]);
  });

  it('warns when the same product already covers the unit', () => {
    expect(findWarnings({}, [buildPastSpray('2026-06-19')])).toMatchObject([
      { title: 'Copper 20 WG is already logged' },
    ]);
  });
});

describe('copper', () => {
  const draft = { dose: 5, copperContentPct: 20 };

  it('accepts a season total of exactly 4 kg/ha', () => {
    expect(findWarnings(draft, [buildPastSpray('2026-05-01', { dose: 15, copperContentPct: 20 })])).toEqual(
      [],
    );
  });

  it('warns above 4 kg/ha in a season', () => {
    expect(findWarnings(draft, [buildPastSpray('2026-05-01', { dose: 16, copperContentPct: 20 })])).toEqual([
      {
        title: 'High copper total this season',
        message: 'North slope reaches 4.2 kg/ha. The EU allows 4 kg/ha a year on average.',
      },
    ]);
  });

  it('warns above 28 kg/ha in seven seasons', () => {
    expect(
      findWarnings(draft, [buildPastSpray('2021-05-01', { dose: 55, copperContentPct: 50 })]),
    ).toMatchObject([{ title: 'Over the 7-year copper limit' }]);
  });

  it('does not warn about a product without copper', () => {
    expect(findWarnings(SULPHUR, [buildPastSpray('2026-05-01', { dose: 30, copperContentPct: 20 })])).toEqual(
      [],
    );
  });
});

describe('resistance', () => {
  it('warns beyond the season limit, counting the components of mixtures', () => {
    const history = [
      buildPastSpray('2026-05-01', METALAXYL),
      buildPastSpray('2026-05-20', { activeIngredient: 'copper + metalaxyl' }),
    ];

    expect(findWarnings(METALAXYL, history)).toEqual([
      {
        title: 'Too many Phenylamide sprays',
        message: 'This makes 3 this season on North slope. To avoid resistance, keep to 2 sprays.',
      },
    ]);
  });

  it('warns about consecutive use despite a spray against another disease in between', () => {
    const history = [buildPastSpray('2026-06-01', METALAXYL), buildPastSpray('2026-06-10', SULPHUR)];

    expect(findWarnings(METALAXYL, history)).toMatchObject([{ title: 'Phenylamide twice in a row' }]);
  });

  it('counts two passes on consecutive days as one spray', () => {
    const history = [
      buildPastSpray('2026-05-01', METALAXYL),
      buildPastSpray('2026-05-02', METALAXYL),
      buildPastSpray('2026-06-10'),
    ];

    expect(findWarnings(METALAXYL, history)).toEqual([]);
  });

  it('ignores the previous season', () => {
    expect(
      findWarnings(METALAXYL, [
        buildPastSpray('2025-06-01', METALAXYL),
        buildPastSpray('2025-07-01', METALAXYL),
      ]),
    ).toEqual([]);
  });

  it('sets no limit for a multi-site ingredient', () => {
    expect(
      findWarnings(
        {},
        ['2026-05-20', '2026-06-01', '2026-06-10'].map((date) => buildPastSpray(date)),
      ),
    ).toEqual([]);
  });
});

describe('label intervals', () => {
  it.each([
    [48, [{ title: 'Re-entry interval still running' }]],
    [24, []],
  ])('checks a re-entry interval of %d hours one day later', (reEntryHours, expected) => {
    expect(findWarnings({}, [buildPastSpray('2026-06-19', { ...SULPHUR, reEntryHours })])).toMatchObject(
      expected,
    );
  });

  it.each([
    [85, [{ title: 'No harvest before 11 Jul' }]],
    [65, []],
    [91, []],
  ])('checks the pre-harvest interval at BBCH %d', (bbchStage, expected) => {
    expect(findWarnings({ preHarvestDays: 21 }, [], { bbchStage })).toMatchObject(expected);
  });
});

it('shows a warning once and names the other units that share it', () => {
  const contexts = ['North slope', 'Top ridge'].map((name) =>
    buildContext({ areaHa: 1 }, [], { unit: buildUnit({ name }) }),
  );

  expect(findTreatmentWarnings(contexts)).toMatchObject([
    { message: expect.stringMatching(/Also on Top ridge\.$/) },
  ]);
});
