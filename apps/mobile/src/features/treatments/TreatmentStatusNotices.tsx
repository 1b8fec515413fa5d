import { isAfter } from 'date-fns';
import type { ReactNode } from 'react';

import type { Treatment } from '../../api/types';
import { Notice } from '../../components/Notice';
import { getDiseaseName } from '../../formatting/diseases';
import { useFormatters } from '../../formatting/useFormatters';
import { useRecord } from '../../storage/useRecord';
import { useIsOnline } from '../../sync/DataContext';
import { usePendingRecordIds } from '../../sync/usePendingRecordIds';
import type { ProtectionWindow } from '../risk/types';
import { getReEntryTime } from './labelIntervals';

const LIMIT_DESCRIPTIONS: Record<Exclude<ProtectionWindow['limit'], 'area'>, string> = {
  time: 'for its full period',
  rain: 'limited by rain',
  growth: 'limited by new growth',
};

function ProtectionNotice({
  protectionWindow,
  now,
}: {
  protectionWindow: ProtectionWindow;
  now: Date;
}): ReactNode {
  const { disease, endsAt, limit } = protectionWindow;
  const endText = useFormatters().formatWeekdayDate(endsAt, now);
  if (limit === 'area') {
    return (
      <Notice
        tone="medium"
        title="Only part of the unit"
        message="Too little was sprayed for the advice to count it as protected."
      />
    );
  }
  const message = `Against ${getDiseaseName(disease)}, ${LIMIT_DESCRIPTIONS[limit]}.`;
  return isAfter(endsAt, now) ? (
    <Notice tone="info" sprite="protection" title={`Protects until ${endText}`} message={message} />
  ) : (
    <Notice
      tone="unknown"
      glyph="shield-off-outline"
      title={`Protection ended ${endText}`}
      message={message}
    />
  );
}

/** Shows the effective protection that the server computed, and a re-entry interval that is still running. */
export function TreatmentStatusNotices({ treatment, now }: { treatment: Treatment; now: Date }): ReactNode {
  const { formatDayName, formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const isUnsent = usePendingRecordIds().has(treatment.id);
  const snapshot = useRecord('riskSnapshot', treatment.unitId).data;
  const windows = snapshot?.protectionWindows.filter(({ treatmentId }) => treatmentId === treatment.id) ?? [];
  const protectionWindow = windows.find(({ disease }) => disease === treatment.targetDisease) ?? windows[0];
  const reEntryTime = getReEntryTime(treatment);

  return (
    <>
      {isUnsent && !isOnline && <Notice tone="info" message="Advice updates when you are back online" />}
      {!isUnsent && protectionWindow && <ProtectionNotice protectionWindow={protectionWindow} now={now} />}
      {reEntryTime && isAfter(reEntryTime, now) && (
        <Notice
          tone="medium"
          title={`Keep out until ${formatDayName(reEntryTime, now)}, ${formatTime(reEntryTime)}`}
          message="The label's re-entry interval is still running."
        />
      )}
    </>
  );
}
