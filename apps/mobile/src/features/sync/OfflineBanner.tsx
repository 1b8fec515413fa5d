import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Touchable } from '../../components/Touchable';
import { type Tone, TONES } from '../../constants/colors';
import { LAYOUT } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/spacing';
import { joinDetails } from '../../formatting/text';
import { useNow } from '../../formatting/useNow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRejections } from '../../sync/useRejections';
import { type SyncStatus, useSyncStatus } from '../../sync/useSyncStatus';
import { describeLastSync, describeRejectionCount } from './syncWording';

interface BannerContent {
  tone: Tone;
  glyph: GlyphName;
  title: string;
  detail: string;
}

function getBannerContent(status: SyncStatus, rejectionCount: number, now: Date): BannerContent | null {
  const detail = describeLastSync(status.lastSyncedAt, now);
  if (!status.isOnline) return { tone: 'medium', glyph: 'wifi-off', title: 'Offline', detail };
  if (status.lastError) return { tone: 'medium', glyph: 'cloud-off-outline', title: 'Cannot sync', detail };
  const title = describeRejectionCount(rejectionCount);
  return title === null ? null : { tone: 'high', glyph: 'alert-circle-outline', title, detail: 'See why' };
}

interface OfflineBannerProps {
  /** Adds the screen's gutters, for a banner outside the scrolling content. */
  hasMargins?: boolean;
}

/** Links to the sync status while the device is offline, the last sync failed, or a change was rejected. */
export function OfflineBanner({ hasMargins = false }: OfflineBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const rejectionCount = useRejections().data?.length ?? 0;
  const content = getBannerContent(useSyncStatus(), rejectionCount, useNow());
  if (content === null) return null;

  const { tone, glyph, title, detail } = content;
  return (
    <Touchable
      aria-label={joinDetails([title, detail])}
      aria-live="polite"
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.banner, { backgroundColor: TONES[tone].fill }, hasMargins && styles.margins]}
    >
      <Glyph name={glyph} size={20} color={tone} />
      <View style={styles.text}>
        <AppText variant="captionStrong" color={tone}>
          {title}
        </AppText>
        <AppText variant="caption" color={tone}>
          {detail}
        </AppText>
      </View>
      <Glyph name="chevron-right" size={20} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  margins: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginLeft: SPACING.xs,
  },
});
