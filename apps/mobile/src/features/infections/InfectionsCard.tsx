import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecords } from '../../storage/useRecords';
import type { AssessmentProps } from '../risk/types';
import { useLogActions } from '../risk/useLogActions';
import { EarlierInfectionsNotice } from './EarlierInfectionsNotice';
import { InfectionRow } from './InfectionRow';
import { isThreat, selectOpenEvents } from './selectOpenEvents';

const MAX_ROW_COUNT = 3;

/** Lists the unit's open infections, those of the selected disease first. */
export function InfectionsCard({ snapshot, assessment: { disease }, context }: AssessmentProps): ReactNode {
  const { unitId } = snapshot;
  const navigation = useAppNavigation();
  const { data: events } = useRecords('infectionEvent', { unitId });
  const openEvents = selectOpenEvents(events ?? []).sort(
    (first, second) => Number(second.disease === disease) - Number(first.disease === disease),
  );
  const earlierEvent = openEvents.find((event) => event.predatesUnit && isThreat(event));
  const logActions = useLogActions(snapshot, earlierEvent?.disease);
  const hiddenEventCount = openEvents.length - MAX_ROW_COUNT;
  if (!events) return null;

  return (
    <Card
      title="Infections"
      accessory={openEvents.length === 0 ? 'None known right now' : undefined}
      testID="infections-card"
    >
      {openEvents.slice(0, MAX_ROW_COUNT).map((event) => (
        <InfectionRow key={event.id} event={event} context={context} />
      ))}
      {earlierEvent && <EarlierInfectionsNotice onLogTreatment={logActions.treatment.onPress} />}
      {openEvents.length > 0 && <Divider />}
      <ListRow
        glyph="chart-timeline"
        title="Season timeline"
        subtitle={
          hiddenEventCount > 0
            ? formatCount(hiddenEventCount, 'more active infection')
            : 'Rain, infections and protection'
        }
        onPress={() => navigation.navigate('SeasonTimeline', { unitId, disease })}
      />
    </Card>
  );
}
