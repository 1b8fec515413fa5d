import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '../../components/Badge';
import { Glyph } from '../../components/Glyph';
import { usePendingRecordIds } from '../../sync/usePendingRecordIds';

interface PendingSyncBadgeProps {
  recordId: string;
  style?: StyleProp<ViewStyle>;
}

/** Marks a record that has an unsent change, and renders nothing otherwise. */
export function PendingSyncBadge({ recordId, style }: PendingSyncBadgeProps): ReactNode {
  if (!usePendingRecordIds().has(recordId)) return null;
  return (
    <Badge
      tone="unknown"
      label="Waiting to sync"
      icon={<Glyph name="cloud-upload-outline" size={16} color="unknown" />}
      style={style}
    />
  );
}
