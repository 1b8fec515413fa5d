import type { ReactNode } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { formatBbchLabel } from '../../constants/growthStages';

export function GrowthStageRow({ bbchStage }: { bbchStage: number | null }): ReactNode {
  const value = bbchStage === null ? null : formatBbchLabel(bbchStage);
  return <DetailRow label="Growth stage" value={value} />;
}
