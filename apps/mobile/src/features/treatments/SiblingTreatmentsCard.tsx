import type { ReactNode } from 'react';

import type { Treatment } from '../../api/types';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecords } from '../../storage/useRecords';

interface SiblingTreatmentsCardProps {
  farmId: string;
  siblings: readonly Treatment[];
}

export function SiblingTreatmentsCard({ farmId, siblings }: SiblingTreatmentsCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatDose } = useFormatters();
  const units = useRecords('unit', { farmId }).data;

  return (
    <Card title="In the same spray">
      {siblings.map(({ id, product, unitId, dose, doseUnit }) => (
        <ListRow
          key={id}
          title={product}
          subtitle={joinDetails([
            units?.find((unit) => unit.id === unitId)?.name,
            formatDose(dose, doseUnit),
          ])}
          onPress={() => navigation.replace('TreatmentDetail', { treatmentId: id })}
        />
      ))}
    </Card>
  );
}
