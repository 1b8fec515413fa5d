import { format, isValid, parse } from 'date-fns';
import { type CSSProperties, type ReactNode, useState } from 'react';

import { AppButton } from '../../src/components/AppButton';
import { BottomSheet } from '../../src/components/BottomSheet';
import { COLORS } from '../../src/constants/colors';
import { FONTS } from '../../src/constants/fonts';
import { RADIUS, SPACING } from '../../src/constants/spacing';
import type { DateTimePickerProps } from '../../src/services/DateTimePickerProps';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const INPUT_STYLE: CSSProperties = {
  padding: SPACING.md,
  border: `1px solid ${COLORS.inputBorder}`,
  borderRadius: RADIUS.control,
  font: `16px ${FONTS.regular}`,
  color: COLORS.text,
};

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { type, pattern } = INPUT_FORMATS[props.mode];
  const [text, setText] = useState(format(props.value, pattern));
  const date = parse(text, pattern, props.value);

  return (
    <BottomSheet
      isVisible
      title={props.title}
      onDismiss={props.onDismiss}
      footer={<AppButton label="Done" isDisabled={!isValid(date)} onPress={() => props.onConfirm(date)} />}
    >
      <input
        data-testid="date-time-picker"
        aria-label={props.title}
        type={type}
        value={text}
        min={props.minimumDate && format(props.minimumDate, pattern)}
        max={props.maximumDate && format(props.maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </BottomSheet>
  );
}
