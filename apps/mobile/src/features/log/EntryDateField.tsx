import { endOfDay } from 'date-fns';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateTimeField } from '../../components/forms/DateTimeField';
import type { FieldProps } from '../../components/forms/FieldProps';
import { useNow } from '../../formatting/useNow';
import type { DateTimePickerProps } from '../../services/DateTimePickerProps';
import { EARLIEST_ENTRY_DATE } from './logEntrySchemas';

export function EntryDateField<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output> & Pick<DateTimePickerProps, 'mode'>,
): ReactNode {
  return <DateTimeField {...fieldProps} minimumDate={EARLIEST_ENTRY_DATE} maximumDate={endOfDay(useNow())} />;
}
