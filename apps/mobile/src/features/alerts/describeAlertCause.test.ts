import { buildAlert, buildAlertCause } from '../../../test/factories/alert';
import { buildForecastEvent, buildInfectionEvent } from '../../../test/factories/infectionEvent';
import {
  buildProtectedStatus,
  buildProtectionWindow,
  buildWordingContext,
} from '../../../test/factories/riskSnapshot';
import { describeAlertCause } from './describeAlertCause';
import type { AlertCause } from './types';

function formatCause(cause: Partial<AlertCause>, resolvedAt: string | null = null) {
  const { headline, detail } = describeAlertCause(
    buildAlert({ cause: buildAlertCause(cause), resolvedAt }),
    buildWordingContext(),
  );
  return `${headline} ${detail}`;
}

const washedOffStatus = buildProtectedStatus({
  state: 'compromised',
  window: buildProtectionWindow({ limit: 'rain' }),
  rainSinceMm: 32,
});

it.each<[string, Partial<AlertCause>]>([
  [
    'Infection likely tonight. 14 mm of rain is forecast from 22:00 and the vines will be unprotected.',
    { code: 'infection_forecast', event: buildForecastEvent() },
  ],
  [
    'Infection under way: 70%. It should be complete around 03:00 tomorrow, and the vines are unprotected.',
    { code: 'infection_in_progress', event: buildForecastEvent({ wetnessProgressPct: 70 }) },
  ],
  [
    'Probably infected on Saturday. The vines were unprotected. Oil spots are expected 11–12 Jun.',
    { code: 'infection_incubating', event: buildInfectionEvent() },
  ],
  [
    'Oil spots are due. Check the lower leaves and log a scouting.',
    { code: 'symptoms_due', event: buildInfectionEvent() },
  ],
  ['High risk, unprotected. Score 72: primary infection; mild, 19 °C; symptoms seen; wet for 3.5 h.', {}],
  [
    'High risk, but protected. The spray from Saturday covers 14 mm of rain tonight.',
    { code: 'score_protected', protection: buildProtectedStatus(), event: buildForecastEvent() },
  ],
  [
    'High risk, and protection is lost. The last spray was washed off by 32 mm. Score 72.',
    { code: 'score_protected', protection: washedOffStatus, drivers: [] },
  ],
  ['The risk has eased. It is below your alert threshold again.', { code: 'risk_eased' }],
])('words the cause "%s"', (expected, cause) => {
  expect(formatCause(cause)).toBe(expected);
});

it('words a resolved alert in the past', () => {
  expect(formatCause({ code: 'symptoms_due', event: buildInfectionEvent() }, '2027-06-08T09:00:00Z')).toBe(
    'Infection warning for 5 Jun. 18 mm of rain, leaves wet 11 h at 18 °C.',
  );
});
