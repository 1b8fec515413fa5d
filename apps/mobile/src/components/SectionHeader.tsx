import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/spacing';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A string is drawn as a caption. */
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
