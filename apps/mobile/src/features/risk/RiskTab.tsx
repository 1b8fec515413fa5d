import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollContent } from '../../components/ScrollContent';
import type { Disease } from '../../formatting/diseases';
import { useWordingContext } from '../../formatting/useWordingContext';
import { useRecord } from '../../storage/useRecord';
import { useRequestSync } from '../../sync/useRequestSync';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { InfectionsCard } from '../infections/InfectionsCard';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { AdviceCard } from './AdviceCard';
import { findAdviceDisease, isActionAdvised } from './adviceStyles';
import { DiseaseChips } from './DiseaseChips';
import { findLeadingAssessment } from './displayLevel';
import { ForecastCard } from './ForecastCard';
import { ProtectionCard } from './ProtectionCard';
import { RiskNowCard } from './RiskNowCard';
import { ScoreHistoryCard } from './ScoreHistoryCard';
import { SymptomForecastCard } from './SymptomForecastCard';
import type { RiskSnapshot } from './types';
import { UnsentEntryNotice } from './UnsentEntryNotice';

const SKELETON_HEIGHTS = [240, 44, 176];

/** The disease that asks for an action, or else the one that sets the unit's colour. */
function selectInitialDisease({ advice, assessments }: RiskSnapshot): Disease {
  const disease = isActionAdvised(advice)
    ? findAdviceDisease(advice)
    : findLeadingAssessment(assessments)?.disease;
  return disease ?? 'downy_mildew';
}

function FirstAssessmentPending(): ReactNode {
  const { isOnline } = useSyncStatus();
  const requestSync = useRequestSync();
  return isOnline ? (
    <EmptyState
      sprite="station"
      title="Getting the weather"
      message="The first advice for this unit usually arrives within a minute."
      action={{ label: 'Check again', onPress: requestSync }}
    />
  ) : (
    <EmptyState
      sprite="station"
      title="No advice yet"
      message="The first advice for this unit arrives when you are back online."
    />
  );
}

function RiskCards({ snapshot }: { snapshot: RiskSnapshot }): ReactNode {
  const context = useWordingContext();
  const [selectedDisease, setSelectedDisease] = useState(() => selectInitialDisease(snapshot));
  const assessment = snapshot.assessments.find(({ disease }) => disease === selectedDisease);
  const cardProps = { snapshot, context };

  return (
    <>
      <AdviceCard {...cardProps} />
      <DiseaseChips
        assessments={snapshot.assessments}
        selectedDisease={selectedDisease}
        now={context.now}
        onSelect={setSelectedDisease}
      />
      {assessment && <RiskNowCard {...cardProps} assessment={assessment} />}
      {assessment && <InfectionsCard {...cardProps} assessment={assessment} />}
      {assessment && <ScoreHistoryCard {...cardProps} assessment={assessment} />}
      <ForecastCard unitId={snapshot.unitId} now={context.now} />
      {assessment && snapshot.growthStage.susceptible && (
        <ProtectionCard {...cardProps} assessment={assessment} />
      )}
      <SymptomForecastCard {...cardProps} />
    </>
  );
}

export function RiskTab({ unitId }: { unitId: string }): ReactNode {
  const snapshotQuery = useRecord('riskSnapshot', unitId);
  const pullToRefresh = usePullToRefresh();
  const snapshot = snapshotQuery.data;
  if (snapshot === undefined)
    return <QueryFallback query={snapshotQuery} skeletonHeights={SKELETON_HEIGHTS} />;

  return (
    <ScrollContent hasActionButton pullToRefresh={pullToRefresh} testID="risk-tab">
      <UnsentEntryNotice unitId={unitId} />
      {snapshot ? <RiskCards snapshot={snapshot} /> : <FirstAssessmentPending />}
    </ScrollContent>
  );
}
