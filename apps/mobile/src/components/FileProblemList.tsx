import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatLineNumbers } from '../formatting/formatLineNumbers';
import { AppText } from './AppText';

const MAX_EXPLAINED_PROBLEM_COUNT = 5;
// A text view that lists 100,000 scattered lines would exhaust the phone's memory.
const MAX_LINE_LIST_LENGTH = 2000;

interface FileProblem {
  /** Null for a problem of the whole file. */
  lineNumber: number | null;
  message: string;
}

function formatLineList(problems: readonly FileProblem[]): string {
  const text = formatLineNumbers([...new Set(problems.flatMap(({ lineNumber }) => lineNumber ?? []))]);
  if (text.length <= MAX_LINE_LIST_LENGTH) return text;
  return `${text.slice(0, text.lastIndexOf(',', MAX_LINE_LIST_LENGTH))} and more`;
}

/** Explains the first problems of an imported file, and lists the line numbers of the others. */
export function FileProblemList({ problems }: { problems: readonly FileProblem[] }): ReactNode {
  const otherLineList = formatLineList(problems.slice(MAX_EXPLAINED_PROBLEM_COUNT));
  return (
    <>
      {problems.slice(0, MAX_EXPLAINED_PROBLEM_COUNT).map(({ lineNumber, message }, index) => (
        <View key={index} accessible>
          {lineNumber !== null && <AppText variant="bodyStrong">Line {lineNumber}</AppText>}
          <AppText color="secondary">{message}</AppText>
        </View>
      ))}
      {otherLineList !== '' && (
        <View accessible>
          <AppText variant="bodyStrong">Further lines include</AppText>
          <AppText color="secondary" selectable>
            {otherLineList}
          </AppText>
        </View>
      )}
    </>
  );
}
