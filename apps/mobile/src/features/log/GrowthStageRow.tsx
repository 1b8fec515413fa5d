import type { ReactNode } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { describeBbchStage } from '../../constants/growthStages';

export function GrowthStageRow({ bbchStage }: { bbchStage: number | null }): ReactNode {
  const value = bbchStage === null ? null : `${describeBbchStage(bbchStage)} (BBCH\u00a0${bbchStage})`;
  return <DetailRow label="Growth stage" value={value} />;
}
