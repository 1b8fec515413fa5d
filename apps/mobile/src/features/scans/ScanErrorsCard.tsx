import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FileProblemList } from '../../components/FileProblemList';
import { formatCount } from '../../formatting/text';
import type { ScanFileError } from './parsing/types';

export function ScanErrorsCard({ errors }: { errors: readonly ScanFileError[] }): ReactNode {
  return (
    <Card tone="high">
      <View accessible role="alert">
        <AppText variant="title" color="high">
          File rejected
        </AppText>
        <AppText>
          Nothing was saved. Correct {formatCount(errors.length, 'line')} and choose the file again.
        </AppText>
      </View>
      <FileProblemList problems={errors} />
    </Card>
  );
}
