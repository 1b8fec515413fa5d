import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { TitleRow } from './TitleRow';

interface SectionHeaderProps {
  title: string;
  /** A string is drawn as a caption. */
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactNode {
  return (
    <TitleRow>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {typeof accessory === 'string' ? (
        <AppText variant="caption" style={styles.text}>
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
    </TitleRow>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
