import type { ReactNode } from 'react';

import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBlocks } from '../../components/ProgressBlocks';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatPercent } from '../../formatting/numbers';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../sync/DataContext';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { HistoryFormatCard } from './history/HistoryFormatCard';
import { ImportResult } from './history/ImportResult';
import { type ImportState, useStationImport } from './history/useStationImport';

function describeImportState(state: ImportState): string {
  switch (state.phase) {
    case 'idle':
      return 'The CSV export of your station';
    case 'uploading':
      return `Uploading, ${formatPercent(100 * state.progress)}`;
    case 'reading':
      return `Reading, ${formatPercent(100 * state.progress)}`;
    case 'error':
      return 'Not finished';
    case 'finished':
      return state.result.summary ? 'Imported' : 'Not imported';
  }
}

export function StationImportScreen({ route, navigation }: ScreenProps<'StationImport'>): ReactNode {
  const { state, pickFile, resendFile } = useStationImport(route.params.stationId);
  const isOnline = useIsOnline();
  const showError = useErrorSnackbar();
  const isBusy = 'progress' in state;
  const isImported = state.phase === 'finished' && state.result.summary !== null;

  const footer = (
    <>
      <AppButton
        label={state.phase === 'idle' ? 'Choose file' : 'Choose another file'}
        variant={isImported ? 'secondary' : 'primary'}
        isDisabled={isBusy || !isOnline}
        onPress={() => pickFile().catch(showError)}
      />
      {isImported && <AppButton label="Done" onPress={() => navigation.goBack()} />}
    </>
  );
  return (
    <Screen title="Import history" isModal footer={footer}>
      <ScrollContent>
        {!isOnline && (
          <Notice tone="medium" glyph="wifi-off" message="Importing history needs a connection." />
        )}
        <Card>
          <ListRow
            sprite="station"
            title={state.phase === 'idle' ? 'No file chosen' : state.fileName}
            subtitle={describeImportState(state)}
          />
          {isBusy && (
            <ProgressBlocks percent={100 * state.progress} accessibilityLabel="Importing the file" />
          )}
        </Card>
        {state.phase === 'error' && (
          <Notice
            tone="high"
            message={state.message}
            action={state.retryRequest && { label: 'Try again', onPress: state.retryRequest }}
          />
        )}
        {state.phase === 'finished' && <ImportResult result={state.result} onAnswer={resendFile} />}
        {!isImported && <HistoryFormatCard />}
      </ScrollContent>
    </Screen>
  );
}
