import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/spacing';
import { OfflineBanner } from '../sync/OfflineBanner';
import { AlertList } from './AlertList';

export function AlertsScreen(): ReactNode {
  return (
    <Screen title="Alerts">
      <OfflineBanner style={styles.banner} />
      <AlertList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
