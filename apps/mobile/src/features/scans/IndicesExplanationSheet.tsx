import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';

interface IndicesExplanationSheetProps {
  isVisible: boolean;
  onDismiss: () => void;
}

export function IndicesExplanationSheet(props: IndicesExplanationSheetProps): ReactNode {
  return (
    <BottomSheet {...props} title="NDVI and PRI">
      <Card title="NDVI" accessory="How green the leaves are">
        <AppText>
          Healthy leaves absorb red light and reflect near-infrared light. NDVI compares the two: a healthy
          vine leaf is about 0.75 to 0.85, and the value falls as leaves yellow or die.
        </AppText>
      </Card>
      <Card title="PRI" accessory="How well they use light">
        <AppText>
          PRI stays close to zero and falls when leaves are short of water or too hot. It changes through the
          day, so compare scans taken at the same hour.
        </AppText>
      </Card>
      <Card title="Canopy stress">
        <AppText>
          A scan is flagged when its NDVI is more than 0.1 below the mean of the 30 days before it. Drought,
          nutrition, age or disease can all cause that, so it is a reason to go and look, not a diagnosis.
        </AppText>
      </Card>
    </BottomSheet>
  );
}
