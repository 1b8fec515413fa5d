import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useSession } from '../../sync/DataContext';
import type { Rejection } from '../../sync/rejections';
import { describeRecord } from './describeRecord';
import { getRejectionTitle } from './getRejectionTitle';
import { useErrorSnackbar } from './useErrorSnackbar';

/** Says why the server rejected a change, and lists the values that the user entered. */
export function RejectionCard({ rejection }: { rejection: Rejection }): ReactNode {
  const { dismissRejection } = useSession().syncEngine;
  const showError = useErrorSnackbar();
  const { subject, name, sprite, fields } = describeRecord(rejection.entity, rejection.data, useFormatters());
  const enteredFields =
    rejection.kind === 'upsert' ? Object.entries(fields).filter(([, value]) => value) : [];

  return (
    <Card tone="high">
      <ListRow
        sprite={sprite}
        title={getRejectionTitle(rejection.kind, subject)}
        subtitle={joinDetails([name, rejection.unitName])}
        isDestructive
      />
      <AppText>{rejection.message}</AppText>
      {enteredFields.length > 0 && <Divider />}
      {enteredFields.map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
      <AppButton
        label="Dismiss"
        variant="secondary"
        isCompact
        onPress={() => dismissRejection(rejection).catch(showError)}
      />
    </Card>
  );
}
