import type { ReactNode } from 'react';

import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBlocks } from '../../components/ProgressBlocks';
import { formatPercent } from '../../formatting/numbers';
import type { ScanFileState } from './useScanFile';

interface ScanFileFieldProps {
  fileState: ScanFileState;
  onPickFile: () => unknown;
}

function describeFileState(fileState: ScanFileState): string {
  switch (fileState.status) {
    case 'empty':
      return 'The CSV export of your spectrometer';
    case 'reading':
      return `Reading, ${formatPercent(100 * fileState.progress)}`;
    case 'parsed':
      return 'File read';
    case 'rejected':
    case 'unreadable':
      return 'Not imported';
  }
}

export function ScanFileField({ fileState, onPickFile }: ScanFileFieldProps): ReactNode {
  const isEmpty = fileState.status === 'empty';
  return (
    <Card>
      <ListRow
        sprite="scan"
        title={isEmpty ? 'No file chosen' : fileState.fileName}
        subtitle={describeFileState(fileState)}
      />
      {fileState.status === 'reading' ? (
        <ProgressBlocks percent={100 * fileState.progress} accessibilityLabel="Reading the file" />
      ) : (
        <AppButton
          label={isEmpty ? 'Choose file' : 'Choose another file'}
          variant="secondary"
          onPress={onPickFile}
        />
      )}
    </Card>
  );
}
