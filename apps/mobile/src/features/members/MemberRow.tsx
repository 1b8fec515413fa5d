import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Membership } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Glyph } from '../../components/Glyph';
import { TONES } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import { PendingSyncBadge } from '../sync/PendingSyncBadge';
import { getMemberName } from './getMemberName';
import { MemberMenu } from './MemberMenu';
import { ROLE_LABELS } from './roleLabels';

const AVATAR_SIZE = 40;

interface MemberRowProps {
  membership: Membership;
  isCurrentUser: boolean;
  canManageFarm: boolean;
}

export function MemberRow({ membership, isCurrentUser, canManageFarm }: MemberRowProps): ReactNode {
  const name = getMemberName(membership);
  const [initial] = name.toUpperCase();
  const isPending = membership.status === 'pending';

  return (
    <View style={styles.row}>
      <View
        aria-hidden
        style={[styles.avatar, { backgroundColor: TONES[isPending ? 'medium' : 'low'].fill }]}
      >
        {isPending ? (
          <Glyph name="email-outline" size={20} color="medium" />
        ) : (
          <AppText variant="title" allowFontScaling={false}>
            {initial}
          </AppText>
        )}
      </View>
      <View accessible style={styles.details}>
        <AppText variant="bodyStrong">{isCurrentUser ? `${name} (you)` : name}</AppText>
        {name !== membership.inviteEmail && <AppText variant="caption">{membership.inviteEmail}</AppText>}
        <View style={styles.badges}>
          <Badge tone={isPending ? 'unknown' : 'low'} label={ROLE_LABELS[membership.role]} />
          {isPending && <Badge tone="medium" label="Invited" />}
          <PendingSyncBadge recordId={membership.id} />
        </View>
      </View>
      {canManageFarm && !isCurrentUser && <MemberMenu membership={membership} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  details: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
