import { type ReactNode, useState } from 'react';

import type { EntityRecords, VineyardUnit } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { sortByName } from '../../formatting/sorting';
import type { DatabaseReader } from '../../storage/LocalDatabase';
import { getRecord, listRecords } from '../../storage/recordQueries';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { getCurrentGrowthStage } from '../units/getCurrentGrowthStage';
import { NoUnitsState } from '../units/NoUnitsState';
import { canEditEntry, type LogEntity, READ_ONLY_MESSAGES } from './LogEntry';

const FORM_SKELETON_HEIGHTS = [72, 72, 72, 72, 120];

export interface LogEntryFormData<Entity extends LogEntity> {
  units: VineyardUnit[];
  /** The record being edited. */
  entry: EntityRecords[Entity] | null;
  /** The requested unit, or the farm's only one. */
  defaultUnitId: string | undefined;
  /** The observed or estimated stage of each unit, by unit id. */
  currentBbchStages: Record<string, number>;
}

interface FormRequest<Entity extends LogEntity> {
  entity: Entity;
  farmId: string;
  unitId: string | undefined;
  entryId: string | undefined;
}

async function readFormData<Entity extends LogEntity>(
  database: DatabaseReader,
  { entity, farmId, unitId, entryId }: FormRequest<Entity>,
): Promise<LogEntryFormData<Entity> | null> {
  const entry = entryId ? await getRecord(database, entity, entryId) : null;
  if (entryId && !entry) return null;

  const units = await listRecords(database, 'unit', { farmId });
  const snapshots = await listRecords(database, 'riskSnapshot', { farmId });
  const snapshotsByUnitId = new Map(snapshots.map((snapshot) => [snapshot.unitId, snapshot]));
  return {
    units: sortByName(units),
    entry,
    defaultUnitId: units.find((unit) => unit.id === unitId || units.length === 1)?.id,
    currentBbchStages: Object.fromEntries(
      units.map((unit) => [unit.id, getCurrentGrowthStage(unit, snapshotsByUnitId.get(unit.id)).bbchStage]),
    ),
  };
}

interface LogEntryFormLoaderProps<Entity extends LogEntity> extends FormRequest<Entity> {
  renderForm: (data: LogEntryFormData<Entity>, title: string) => ReactNode;
}

/** Shows the states that precede a form: loading, deleted, read-only, and a farm without units. */
export function LogEntryFormLoader<Entity extends LogEntity>({
  renderForm,
  ...request
}: LogEntryFormLoaderProps<Entity>): ReactNode {
  const { entity, farmId, entryId } = request;
  const title = `${entryId ? 'Edit' : 'New'} ${entity}`;
  const permissions = useFarmPermissions(farmId);
  const query = useDatabaseQuery({
    queryKey: ['logEntryForm', request],
    topics: [entity, 'unit', 'riskSnapshot'],
    readData: (database) => readFormData(database, request),
  });

  // An open form keeps its initial data, so that no sync can unmount it and lose what was typed.
  const [formData, setFormData] = useState<LogEntryFormData<Entity> | null>(null);
  if (formData) return renderForm(formData, title);

  const { data, error, refetch } = query;
  const isPending = query.isFetching || permissions.isLoading;
  if (isPending || !data) {
    return (
      <Screen title={title} isModal>
        <QueryFallback
          query={{ isPending, error, refetch }}
          subject={entity}
          skeletonHeights={FORM_SKELETON_HEIGHTS}
        />
      </Screen>
    );
  }

  const isReadOnly = data.entry !== null && !canEditEntry(permissions, entity, data.entry);
  if (!isReadOnly && data.units.length > 0) setFormData(data);

  return (
    <Screen title={title} isModal>
      <ScrollContent>
        {isReadOnly ? (
          <EmptyState sprite={entity} title="Read only" message={READ_ONLY_MESSAGES[entity]} />
        ) : (
          <NoUnitsState farmId={farmId} reason="Treatments and scoutings belong to a vineyard unit." />
        )}
      </ScrollContent>
    </Screen>
  );
}
