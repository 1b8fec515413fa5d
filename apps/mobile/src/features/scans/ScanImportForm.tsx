import { addDays, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Scan, VineyardUnit } from '../../api/types';
import { FormScreen } from '../../components/forms/FormScreen';
import { UnitField } from '../../components/forms/UnitField';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/useSnackbar';
import { getEpochMs } from '../../formatting/dates';
import { useNow } from '../../formatting/useNow';
import { useServices } from '../../services/useServices';
import { useRecords } from '../../storage/useRecords';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { useSaveRecords } from '../../sync/useSaveRecords';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import type { ParsedScan } from './parsing/types';
import { ScanErrorsCard } from './ScanErrorsCard';
import { ScanFileField } from './ScanFileField';
import { ScanFormatCard } from './ScanFormatCard';
import { ScanPreview } from './ScanPreview';
import { useScanFile } from './useScanFile';

const EARLIEST_SCAN_YEAR = 2000;

interface ScanImportFormProps {
  farmId: string;
  units: readonly VineyardUnit[];
  initialUnitId: string;
}

function findSaveProblem(scan: ParsedScan, otherScans: readonly Scan[], now: Date): string | undefined {
  const takenAt = parseISO(scan.takenAt);
  if (takenAt > addDays(now, 1) || takenAt.getUTCFullYear() < EARLIEST_SCAN_YEAR) {
    return "The file's date cannot be right. Check the instrument's clock.";
  }
  const isDuplicate = otherScans.some(
    (other) => getEpochMs(other.takenAt) === takenAt.getTime() && other.ndvi === scan.ndvi,
  );
  return isDuplicate ? 'This scan is already saved for this unit.' : undefined;
}

export function ScanImportForm({ farmId, units, initialUnitId }: ScanImportFormProps): ReactNode {
  const { ids } = useServices();
  const user = useCurrentUser();
  const now = useNow();
  const saveRecords = useSaveRecords();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const { fileState, pickFile } = useScanFile();
  const [scanId] = useState(() => ids.createId());
  const form = useForm({ defaultValues: { unitId: initialUnitId } });
  const unitId = useWatch({ control: form.control, name: 'unitId' });
  const unit = units.find(({ id }) => id === unitId);
  const { data: unitScans = [] } = useRecords('scan', { unitId });

  function getDisabledReason(): string | undefined {
    if (!unit) return 'Choose a unit.';
    if (fileState.status === 'rejected') return 'This file cannot be saved.';
    if (fileState.status !== 'parsed') return 'Choose a file to see its preview.';
    return findSaveProblem(
      fileState.scan,
      unitScans.filter(({ id }) => id !== scanId),
      now,
    );
  }

  async function saveScan(): Promise<boolean> {
    if (fileState.status !== 'parsed') return false;
    const { takenAt, sampleCount, ndvi, pri } = fileState.scan;
    const measuredFields = { takenAt, sampleCount, ndvi, pri, fileName: fileState.fileName };
    const serverFields = {
      authorId: user.id,
      createdAt: now.toISOString(),
      baselineNdvi: null,
      stressFlag: false,
    };
    await saveRecords('scan', [{ id: scanId, farmId, unitId, ...measuredFields, ...serverFields }]);
    showSnackbar('Scan saved');
    return true;
  }

  return (
    <FormScreen
      title="Import scan"
      form={form}
      submitLabel="Save scan"
      disabledReason={getDisabledReason()}
      hasUnsavedInput={fileState.status === 'reading' || fileState.status === 'parsed'}
      onSubmit={saveScan}
    >
      <UnitField
        control={form.control}
        name="unitId"
        label="Unit"
        placeholder="Choose a unit"
        units={units}
      />
      <ScanFileField fileState={fileState} onPickFile={() => pickFile().catch(showError)} />
      {fileState.status === 'unreadable' && <Notice tone="high" message={fileState.message} />}
      {fileState.status === 'rejected' && <ScanErrorsCard errors={fileState.errors} />}
      {fileState.status === 'parsed' ? <ScanPreview scan={fileState.scan} unit={unit} /> : <ScanFormatCard />}
    </FormScreen>
  );
}
