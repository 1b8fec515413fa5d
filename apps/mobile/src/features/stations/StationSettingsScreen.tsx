import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { UnitField } from '../../components/forms/UnitField';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../storage/useRecords';
import { useIsOnline } from '../../sync/DataContext';
import { StationLoader } from './StationLoader';
import { stationSettingsSchema } from './stationSchemas';
import { OFFLINE_REASON } from './stationWording';
import type { Station } from './types';
import { useStationApi } from './useStationApi';

const TITLE = 'Edit station';

const RAIN_GAUGE_OPTIONS = [
  { value: 'bucket', label: 'Tipping bucket' },
  { value: 'piezo', label: 'Piezo' },
];

const WETNESS_SCALE_OPTIONS = [
  { value: 'percent', label: '0 to 100%' },
  { value: 'davis', label: '0 to 15 (Davis)' },
];

function StationSettingsForm({ station }: { station: Station }): ReactNode {
  const isOnline = useIsOnline();
  const { updateStation } = useStationApi();
  const { data: units = [] } = useRecords('unit', { farmId: station.farmId });
  const form = useForm({
    resolver: zodResolver(stationSettingsSchema),
    defaultValues: {
      name: station.name,
      unitIds: station.unitIds,
      preferredRainGauge: station.preferredRainGauge,
      leafWetnessScale: station.leafWetnessScale,
      leafWetThresholdPct: String(station.leafWetThresholdPct),
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Save station"
      disabledReason={isOnline ? undefined : OFFLINE_REASON}
      onSubmit={async (values) => {
        await updateStation(station.id, values);
      }}
    >
      <TextField control={control} name="name" label="Name" />
      <UnitField
        control={control}
        name="unitIds"
        label="Units"
        hint="A unit has one station. Without one, it uses the forecast."
        units={units}
        isMultiple
      />
      <FormSection title="Sensors">
        <AppText color="secondary">
          For Ecowitt, Ambient and Wunderground stations. Changes apply to new readings.
        </AppText>
        <ChoiceField
          control={control}
          name="preferredRainGauge"
          label="Rain gauge, if it has both"
          options={RAIN_GAUGE_OPTIONS}
        />
        <ChoiceField
          control={control}
          name="leafWetnessScale"
          label="Leaf wetness scale"
          options={WETNESS_SCALE_OPTIONS}
        />
        <NumberField
          control={control}
          name="leafWetThresholdPct"
          label="Leaves count as wet from"
          hint="Mist the sensor lightly and enter a little less than it shows."
          suffix="% of scale"
          keypad="integer"
        />
      </FormSection>
    </FormScreen>
  );
}

export function StationSettingsScreen({ route }: ScreenProps<'StationSettings'>): ReactNode {
  return (
    <StationLoader stationId={route.params.stationId} title={TITLE}>
      {(station) => <StationSettingsForm station={station} />}
    </StationLoader>
  );
}
