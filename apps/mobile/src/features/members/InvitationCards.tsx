import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useRecords } from '../../storage/useRecords';
import { InvitationCard } from './InvitationCard';

/** Lists the user's open invitations, and renders nothing when there are none. */
export function InvitationCards(): ReactNode {
  const { data: invitations = [] } = useRecords('invitation');
  if (invitations.length === 0) return null;

  return (
    <View style={styles.list}>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
