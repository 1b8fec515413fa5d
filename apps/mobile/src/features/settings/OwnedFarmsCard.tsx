import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useShareSprayRegister } from '../reports/useShareSprayRegister';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';

/** Names the farms that are deleted with the account, and offers their spray registers. */
export function OwnedFarmsCard({ farms }: Schemas['AccountDeletionPreview']): ReactNode {
  const shareSprayRegister = useShareSprayRegister();
  const showError = useErrorSnackbar();

  if (farms.length === 0) {
    return (
      <Card title="No farm is deleted">
        <AppText>You are not the only owner of any farm.</AppText>
      </Card>
    );
  }

  return (
    <Card title={farms.length === 1 ? 'This farm goes with it' : 'These farms go with it'}>
      <AppText>
        You are the only owner, so the units, logs and photos are deleted for every member. Export the spray
        register first: you may have to keep it by law.
      </AppText>
      {farms.map(({ id, name }) => (
        <ListRow
          key={id}
          sprite="vineRipening"
          title={name}
          trailing={
            <AppButton
              label="Export"
              accessibilityLabel={`Export the spray register of ${name}`}
              variant="secondary"
              isCompact
              onPress={() => shareSprayRegister({ farmId: id }).catch(showError)}
            />
          }
        />
      ))}
    </Card>
  );
}
