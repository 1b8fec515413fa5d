import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { joinSentences } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFarmPermissions } from '../members/useFarmPermissions';

interface NoUnitsStateProps {
  farmId: string;
  /** Why the screen requires a unit. */
  reason: string;
}

export function NoUnitsState({ farmId, reason }: NoUnitsStateProps): ReactNode {
  const navigation = useAppNavigation();
  const { canManageFarm } = useFarmPermissions(farmId);
  return (
    <ScrollContent>
      <EmptyState
        sprite="location"
        title="A unit comes first"
        message={joinSentences([reason, !canManageFarm && "Ask the farm's owner to add one."])}
        action={
          canManageFarm
            ? { label: 'Add unit', onPress: () => navigation.navigate('UnitForm', { farmId }) }
            : undefined
        }
      />
    </ScrollContent>
  );
}
