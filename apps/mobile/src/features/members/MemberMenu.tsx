import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Membership, Role } from '../../api/types';
import { useApiClient } from '../../api/useApiClient';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { GlyphButton } from '../../components/GlyphButton';
import { MenuSheet } from '../../components/MenuSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { useSnackbar } from '../../components/useSnackbar';
import { SPACING } from '../../constants/spacing';
import { useDeleteRecord } from '../../sync/useDeleteRecord';
import { usePendingRecordIds } from '../../sync/usePendingRecordIds';
import { useSaveRecords } from '../../sync/useSaveRecords';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { getMemberName } from './getMemberName';
import { ROLE_OPTIONS } from './roleLabels';

/** The owner's actions on another member or on a pending invitation. */
export function MemberMenu({ membership }: { membership: Membership }): ReactNode {
  const apiClient = useApiClient();
  const saveRecords = useSaveRecords();
  const deleteRecord = useDeleteRecord();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const isSynced = !usePendingRecordIds().has(membership.id);
  const [overlay, setOverlay] = useState<'menu' | 'role' | 'removal' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const name = getMemberName(membership);
  const isPending = membership.status === 'pending';

  function changeRole(role: Role): void {
    if (role !== membership.role) saveRecords('membership', [{ ...membership, role }]).catch(showError);
  }

  function resendInvitation(): void {
    apiClient
      .post(`/memberships/${membership.id}/resend`)
      .then(() => showSnackbar(`Invitation sent again to ${membership.inviteEmail}.`), showError);
  }

  return (
    <>
      <GlyphButton
        glyph="dots-horizontal"
        accessibilityLabel={`Options for ${name}`}
        onPress={() => setOverlay('menu')}
        style={styles.button}
      />
      <MenuSheet
        isVisible={overlay === 'menu'}
        title={name}
        onDismiss={closeOverlay}
        items={[
          { title: 'Change role', glyph: 'account-switch-outline', onPress: () => setOverlay('role') },
          isPending &&
            isSynced && {
              title: 'Resend invitation',
              glyph: 'email-fast-outline',
              onPress: resendInvitation,
            },
          {
            title: isPending ? 'Withdraw invitation' : 'Remove from farm',
            glyph: 'account-remove-outline',
            isDestructive: true,
            onPress: () => setOverlay('removal'),
          },
        ]}
      />
      <OptionSheet
        isVisible={overlay === 'role'}
        title="Change role"
        options={ROLE_OPTIONS}
        selectedValues={[membership.role]}
        onSelect={changeRole}
        onDismiss={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'removal'}
        isDestructive
        title={isPending ? 'Withdraw invitation?' : 'Remove member?'}
        message={
          isPending
            ? `${name} will no longer be able to join this farm.`
            : `${name} loses access to this farm. The treatments and scoutings they logged stay.`
        }
        confirmLabel={isPending ? 'Withdraw' : 'Remove'}
        onConfirm={() => deleteRecord('membership', membership.id).catch(showError)}
        onDismiss={closeOverlay}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -SPACING.sm },
});
