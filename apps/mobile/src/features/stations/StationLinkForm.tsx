import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { VineyardUnit } from '../../api/types';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { UnitField } from '../../components/forms/UnitField';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOnline } from '../../sync/DataContext';
import { stationLinkSchema } from './stationSchemas';
import { OFFLINE_REASON } from './stationWording';
import type { KeyedStation, Station } from './types';
import { useStationApi } from './useStationApi';

type LinkValues = z.output<typeof stationLinkSchema>;

interface StationLinkFormProps {
  units: readonly VineyardUnit[];
  stations: readonly Station[];
  initialUnitIds: string[];
  onCreated: (station: KeyedStation) => void;
}

export function StationLinkForm({
  units,
  stations,
  initialUnitIds,
  onCreated,
}: StationLinkFormProps): ReactNode {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { createStation, updateStation } = useStationApi();
  const [createdStation, setCreatedStation] = useState<KeyedStation | null>(null);
  const form = useForm<LinkValues>({
    resolver: zodResolver(stationLinkSchema),
    defaultValues: { externalId: '', name: '', unitIds: initialUnitIds },
  });
  const [externalId, unitIds] = useWatch({ control: form.control, name: ['externalId', 'unitIds'] });
  const existingStation = stations.find((station) => station.externalId === externalId.trim());
  const movesUnits = stations.some(
    (station) => station !== existingStation && station.unitIds.some((unitId) => unitIds.includes(unitId)),
  );

  async function linkStation(values: LinkValues): Promise<void> {
    if (existingStation) {
      await updateStation(existingStation.id, { unitIds: [...existingStation.unitIds, ...values.unitIds] });
    } else {
      setCreatedStation(await createStation(values));
    }
  }

  return (
    <FormScreen
      title="Link station"
      form={form}
      submitLabel="Link station"
      disabledReason={isOnline ? undefined : OFFLINE_REASON}
      onSubmit={linkStation}
      onSaved={() => (createdStation ? onCreated(createdStation) : navigation.goBack())}
    >
      <TextField
        control={form.control}
        name="externalId"
        label="Station ID"
        hint="Its serial number, or any short code of your own."
        autoCapitalize="none"
        autoCorrect={false}
      />
      {initialUnitIds.length > 0 && stations.length > 0 && (
        <FieldFrame label="Or share one of your stations">
          <ChipRow>
            {stations.map((station) => (
              <Chip
                key={station.id}
                label={station.name}
                isSelected={station === existingStation}
                onPress={() => form.setValue('externalId', station.externalId, { shouldValidate: true })}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      {!existingStation && (
        <TextField control={form.control} name="name" label="Name" placeholder="Optional" />
      )}
      <UnitField
        control={form.control}
        name="unitIds"
        label="Units"
        hint="Every unit that shares this station’s weather."
        units={units}
        isMultiple
      />
      {existingStation && (
        <Notice
          tone="info"
          message={`The units are added to ${existingStation.name}. Its key stays the same.`}
        />
      )}
      {movesUnits && <Notice tone="medium" message="A unit that has another station moves to this one." />}
    </FormScreen>
  );
}
