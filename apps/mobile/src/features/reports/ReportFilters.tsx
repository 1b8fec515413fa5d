import { subYears } from 'date-fns';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { VineyardUnit } from '../../api/types';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FieldRow } from '../../components/forms/FieldRow';
import { SelectField } from '../../components/forms/SelectField';
import { sortByName } from '../../formatting/sorting';
import { RANGE_PRESETS, type RangePreset } from './dateRanges';

export const WHOLE_FARM = 'wholeFarm';

const MAX_HISTORY_YEARS = 10;
const PERIOD_OPTIONS = [...RANGE_PRESETS, { value: 'custom', label: 'Choose dates' }];

export interface ReportFilterValues {
  /** A unit id, or WHOLE_FARM. */
  unitId: string;
  period: RangePreset | 'custom';
  customFrom: Date;
  customTo: Date;
}

interface ReportFiltersProps {
  control: Control<ReportFilterValues>;
  units: readonly VineyardUnit[];
  now: Date;
}

export function ReportFilters({ control, units, now }: ReportFiltersProps): ReactNode {
  const period = useWatch({ control, name: 'period' });
  const unitOptions = sortByName(units).map((unit) => ({ value: unit.id, label: unit.name }));
  const dateProps = {
    control,
    mode: 'date',
    minimumDate: subYears(now, MAX_HISTORY_YEARS),
    maximumDate: now,
  } as const;

  return (
    <>
      <FieldRow>
        <SelectField
          control={control}
          name="unitId"
          label="Unit"
          options={[{ value: WHOLE_FARM, label: 'Whole farm' }, ...unitOptions]}
        />
        <SelectField control={control} name="period" label="Period" options={PERIOD_OPTIONS} />
      </FieldRow>
      {period === 'custom' && (
        <FieldRow>
          <DateTimeField {...dateProps} name="customFrom" label="From" />
          <DateTimeField {...dateProps} name="customTo" label="To" />
        </FieldRow>
      )}
    </>
  );
}
