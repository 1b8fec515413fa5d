import { useEffect, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatDiseaseList } from '../../formatting/diseases';
import { capitalizeFirstLetter } from '../../formatting/text';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useRecord';
import { MembersSection } from '../members/MembersSection';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { FarmForm } from './FarmForm';

/** Shows the form to an owner, and the same details read-only to other members. */
export function FarmFormScreen({ route, navigation }: ScreenProps<'FarmForm'>): ReactNode {
  const { farmId } = route.params;
  const { canManageFarm, isLoading } = useFarmPermissions(farmId);
  const { data: farm, isPending, error, refetch } = useRecord('farm', farmId);
  const isFarmRemoved = farmId !== undefined && farm === null;

  // The user deleted or left the farm, so its screens below this one are obsolete too.
  useEffect(() => {
    if (isFarmRemoved) navigation.popTo('FarmList');
  }, [isFarmRemoved, navigation]);

  if (farmId === undefined) return <FarmForm farm={null} />;
  if (!farm || isLoading) {
    return (
      <Screen title="Farm details" isModal>
        <QueryFallback query={{ isPending: isPending || isLoading, error, refetch }} subject="farm" />
      </Screen>
    );
  }
  if (canManageFarm) return <FarmForm farm={farm} />;

  return (
    <Screen title="Farm details" isModal>
      <ScrollContent>
        <Card title={farm.name}>
          <DetailRow label="Region" value={farm.region} />
          <DetailRow
            label="Watching"
            value={capitalizeFirstLetter(formatDiseaseList(farm.monitoredDiseases))}
          />
        </Card>
        <Notice
          tone="unknown"
          glyph="lock-outline"
          message="Only an owner can change the farm and its members."
        />
        <MembersSection farmId={farmId} />
      </ScrollContent>
    </Screen>
  );
}
