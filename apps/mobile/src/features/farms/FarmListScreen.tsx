import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/getErrorMessage';
import { CardSeparator } from '../../components/CardSeparator';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FloatingButton } from '../../components/FloatingButton';
import { GlassButton } from '../../components/GlassButton';
import { Glyph } from '../../components/Glyph';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { Sprite } from '../../components/Sprite';
import { useContentPadding } from '../../components/useContentPadding';
import { SPACING } from '../../constants/spacing';
import { sortByName } from '../../formatting/sorting';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecords } from '../../storage/useRecords';
import { useRequestSync } from '../../sync/useRequestSync';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { useOpenAlertCount } from '../alerts/useOpenAlertCount';
import { InvitationCards } from '../members/InvitationCards';
import { OfflineBanner } from '../sync/OfflineBanner';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { FarmCard } from './FarmCard';

const SKELETON_HEIGHTS = [196, 196];

/** An empty database means "no farms" only after the first sync has completed. */
function FarmListPlaceholder({ onCreateFarm }: { onCreateFarm: () => void }): ReactNode {
  const { lastSyncedAt, lastError, isOnline } = useSyncStatus();
  const requestSync = useRequestSync();

  if (lastSyncedAt !== null) {
    return (
      <EmptyState
        sprite="vineBerries"
        title="Create your first farm"
        message="Map your vines, and RowRose tells you when a spray is really needed."
        action={{ label: 'Create farm', onPress: onCreateFarm }}
      />
    );
  }
  if (isOnline && !lastError) return <Skeleton heights={SKELETON_HEIGHTS} />;
  const message = isOnline ? getErrorMessage(lastError) : 'Connect to the internet to download them.';
  return <ErrorState title="Your farms did not load" message={message} onRetry={requestSync} />;
}

function FarmList(): ReactNode {
  const navigation = useAppNavigation();
  const farmsQuery = useRecords('farm');
  const { data: invitations = [] } = useRecords('invitation');
  const pullToRefresh = usePullToRefresh();
  const padding = useContentPadding({ hasActionButton: true });
  const openFarmForm = (): void => navigation.navigate('FarmForm', {});

  if (!farmsQuery.data) return <QueryFallback query={farmsQuery} skeletonHeights={SKELETON_HEIGHTS} />;
  if (farmsQuery.data.length === 0) {
    return (
      <ScrollContent pullToRefresh={pullToRefresh}>
        <InvitationCards />
        <FarmListPlaceholder onCreateFarm={openFarmForm} />
      </ScrollContent>
    );
  }

  return (
    <>
      <FlashList
        {...pullToRefresh}
        data={sortByName(farmsQuery.data)}
        keyExtractor={(farm) => farm.id}
        renderItem={({ item: farm }) => (
          <FarmCard farm={farm} onPress={() => navigation.navigate('FarmHome', { farmId: farm.id })} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          invitations.length > 0 ? (
            <View style={styles.invitations}>
              <InvitationCards />
            </View>
          ) : null
        }
      />
      <FloatingButton accessibilityLabel="Create farm" onPress={openFarmForm} />
    </>
  );
}

export function FarmListScreen({ navigation }: ScreenProps<'FarmList'>): ReactNode {
  const openAlertCount = useOpenAlertCount();
  const headerButtons = (
    <>
      <GlassButton
        accessibilityLabel={openAlertCount > 0 ? `Alerts, ${openAlertCount} open` : 'Alerts'}
        badgeCount={openAlertCount}
        onPress={() => navigation.navigate('Alerts')}
      >
        <Sprite name="alert" size={24} />
      </GlassButton>
      <GlassButton accessibilityLabel="Settings" onPress={() => navigation.navigate('Settings')}>
        <Glyph name="tune-variant" />
      </GlassButton>
    </>
  );

  return (
    <Screen
      title="Your farms"
      headerLeft={<Sprite name="logo" size={40} style={styles.logo} />}
      headerRight={headerButtons}
    >
      <OfflineBanner hasMargins />
      <FarmList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginRight: SPACING.xs },
  invitations: { gap: SPACING.md, marginBottom: SPACING.md },
});
