import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Quantity } from '../../formatting/quantities';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { UNIT_SYSTEM_LABELS } from './unitSystemLabels';
import { useUpdateUser } from './useUpdateUser';

const OPTIONS = (['metric', 'us'] as const).map((value) => ({ value, label: UNIT_SYSTEM_LABELS[value] }));
const EXAMPLE_QUANTITIES: readonly Quantity[] = ['temperature', 'rain', 'windSpeed', 'area', 'massDose'];

export function UnitSystemCard(): ReactNode {
  const formatters = useFormatters();
  const updateUser = useUpdateUser();
  const showError = useErrorSnackbar();

  return (
    <Card title="Units of measure">
      <SegmentedControl
        accessibilityLabel="Units of measure"
        options={OPTIONS}
        value={formatters.unitSystem}
        onChange={(unitSystem) => updateUser({ unitSystem }).catch(showError)}
      />
      <AppText color="secondary" align="center">
        {joinDetails(EXAMPLE_QUANTITIES.map(formatters.getUnitSymbol))}
      </AppText>
    </Card>
  );
}
