import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatCount } from '../../formatting/text';
import { formatLineNumbers } from './formatLineNumbers';
import type { ScanFileError } from './parsing/types';

const MAX_EXPLAINED_ERROR_COUNT = 5;
// A text view that lists 100,000 scattered lines would exhaust the phone's memory.
const MAX_LINE_LIST_LENGTH = 2000;

function listRemainingLines(errors: readonly ScanFileError[]): string {
  const text = formatLineNumbers(errors.slice(MAX_EXPLAINED_ERROR_COUNT).map((error) => error.lineNumber));
  if (text.length <= MAX_LINE_LIST_LENGTH) return text;
  return `${text.slice(0, text.lastIndexOf(',', MAX_LINE_LIST_LENGTH))} and more`;
}

export function ScanErrorsCard({ errors }: { errors: readonly ScanFileError[] }): ReactNode {
  return (
    <Card tone="high">
      <View accessible role="alert">
        <AppText variant="title" color="high">
          File rejected
        </AppText>
        <AppText>
          Nothing was saved. Correct {formatCount(errors.length, 'line')} and choose the file again.
        </AppText>
      </View>
      {errors.slice(0, MAX_EXPLAINED_ERROR_COUNT).map(({ lineNumber, message }) => (
        <View key={lineNumber} accessible>
          <AppText variant="bodyStrong">Line {lineNumber}</AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      ))}
      {errors.length > MAX_EXPLAINED_ERROR_COUNT && (
        <View accessible>
          <AppText variant="bodyStrong">Other lines with problems</AppText>
          <AppText variant="caption" selectable>
            {listRemainingLines(errors)}
          </AppText>
        </View>
      )}
    </Card>
  );
}
