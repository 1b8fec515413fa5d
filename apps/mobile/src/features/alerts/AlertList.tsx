import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { CardSeparator } from '../../components/CardSeparator';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentPadding } from '../../components/useContentPadding';
import { SPACING } from '../../constants/spacing';
import { formatCount } from '../../formatting/text';
import { useWordingContext } from '../../formatting/useWordingContext';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { NotificationsOffNotice } from '../notifications/NotificationsOffNotice';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { AlertCard } from './AlertCard';
import { countAlerts, listAlerts } from './alertQueries';

const PAST_ALERT_PAGE_SIZE = 30;

interface AlertListProps {
  /** Absent for the alerts of all farms. */
  farmId?: string;
  hasActionButton?: boolean;
}

export function AlertList({ farmId, hasActionButton }: AlertListProps): ReactNode {
  const context = useWordingContext();
  const pullToRefresh = usePullToRefresh();
  const contentPadding = useContentPadding({ hasActionButton });
  const [pastAlertLimit, setPastAlertLimit] = useState(0);
  const alertsQuery = useDatabaseQuery({
    queryKey: ['alerts', farmId, pastAlertLimit],
    topics: ['alert', 'unit', 'farm'],
    keepsPreviousData: true,
    readData: async (database) => ({
      openItems: await listAlerts(database, { farmId, isOpen: true }),
      pastItems: await listAlerts(database, { farmId, isOpen: false }, pastAlertLimit),
      pastAlertCount: await countAlerts(database, { farmId, isOpen: false }),
    }),
  });
  if (!alertsQuery.data) return <QueryFallback query={alertsQuery} skeletonHeights={[196, 196]} />;
  const { openItems, pastItems, pastAlertCount } = alertsQuery.data;

  return (
    <FlashList
      data={[...openItems, ...pastItems]}
      keyExtractor={({ alert }) => alert.id}
      renderItem={({ item, index }) => (
        <View style={styles.section}>
          {index === openItems.length && <SectionHeader title="Past alerts" />}
          <AlertCard key={item.alert.id} {...item} showsFarmName={farmId === undefined} context={context} />
        </View>
      )}
      ListHeaderComponent={
        openItems.length > 0 ? null : (
          <EmptyState
            sprite="leafHealthy"
            title="No open alerts"
            message="RowRose warns you here before an infection, and when the risk score rises."
          />
        )
      }
      ListFooterComponent={
        <View style={[styles.section, styles.footer]}>
          {pastAlertCount > pastItems.length && (
            <AppButton
              label={
                pastItems.length === 0
                  ? `Show ${formatCount(pastAlertCount, 'past alert')}`
                  : 'Show older alerts'
              }
              variant="text"
              glyph="history"
              onPress={() => setPastAlertLimit(pastAlertLimit + PAST_ALERT_PAGE_SIZE)}
            />
          )}
          <NotificationsOffNotice />
        </View>
      }
      ItemSeparatorComponent={CardSeparator}
      // A new alert must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
