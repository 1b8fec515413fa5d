import { type ReactNode, useState } from 'react';

import { AppButton } from '../../components/AppButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDeleteRecord } from '../../sync/useDeleteRecord';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';

export function LeaveFarmButton({ membershipId }: { membershipId: string }): ReactNode {
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const showError = useErrorSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveFarm(): Promise<void> {
    return deleteRecord('membership', membershipId).then(() => navigation.popTo('FarmList'), showError);
  }

  return (
    <>
      <AppButton label="Leave farm" variant="dangerOutline" isCompact onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Leave this farm?"
        message="You will need a new invitation to see it again. The treatments and scoutings you logged stay with the farm."
        confirmLabel="Leave"
        onConfirm={leaveFarm}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
