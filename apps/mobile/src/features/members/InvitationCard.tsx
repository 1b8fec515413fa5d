import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { hasHttpStatus } from '../../api/ApiError';
import { getErrorMessage } from '../../api/getErrorMessage';
import type { Invitation } from '../../api/types';
import { useApiClient } from '../../api/useApiClient';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FieldRow } from '../../components/forms/FieldRow';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/useSnackbar';
import { useIsOnline } from '../../sync/DataContext';
import { useRequestSync } from '../../sync/useRequestSync';
import { ROLE_LABELS } from './roleLabels';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { id, farmName, invitedByName, role } = invitation;
  const apiClient = useApiClient();
  const requestSync = useRequestSync();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);

  const reply = useMutation({
    async mutationFn(decision: 'accept' | 'decline') {
      try {
        await apiClient.post(`/invitations/${id}/${decision}`);
      } catch (error) {
        if (!hasHttpStatus(error, [404])) throw error;
        showSnackbar('This invitation is no longer open.');
      }
      await requestSync();
    },
  });
  const runningDecision = reply.isPending ? reply.variables : null;

  function declineInvitation(): void {
    setIsConfirmingDecline(false);
    reply.mutate('decline');
  }

  return (
    <Card tone="info" title={farmName} accessory={<Badge tone="info" label="Invitation" />}>
      <AppText>{`${invitedByName || 'The owner'} invited you to join as ${ROLE_LABELS[role].toLowerCase()}.`}</AppText>
      {reply.error && <Notice tone="high" message={getErrorMessage(reply.error)} />}
      {!isOnline && <AppText variant="caption">You can answer when you are back online.</AppText>}
      <FieldRow minColumnWidth={96}>
        <AppButton
          label="Decline"
          accessibilityLabel={`Decline the invitation to ${farmName}`}
          variant="secondary"
          isCompact
          isDisabled={!isOnline || runningDecision === 'accept'}
          isLoading={runningDecision === 'decline'}
          onPress={() => setIsConfirmingDecline(true)}
        />
        <AppButton
          label="Accept"
          accessibilityLabel={`Accept the invitation to ${farmName}`}
          isCompact
          isDisabled={!isOnline || runningDecision === 'decline'}
          isLoading={runningDecision === 'accept'}
          onPress={() => reply.mutate('accept')}
        />
      </FieldRow>
      <ConfirmDialog
        isVisible={isConfirmingDecline}
        isDestructive
        title="Decline invitation?"
        message={`You will need a new invitation to join ${farmName}.`}
        confirmLabel="Decline"
        onConfirm={declineInvitation}
        onDismiss={() => setIsConfirmingDecline(false)}
      />
    </Card>
  );
}
