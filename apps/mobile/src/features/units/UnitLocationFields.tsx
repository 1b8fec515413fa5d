import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { VineyardUnit } from '../../api/types';
import { AppButton } from '../../components/AppButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormSection } from '../../components/forms/FormSection';
import { NumberField } from '../../components/forms/NumberField';
import { Notice } from '../../components/Notice';
import { RADIUS } from '../../constants/spacing';
import type { Coordinates, LocationResult } from '../../services/LocationService';
import { useServices } from '../../services/useServices';
import { createLocationPin } from './createLocationPin';
import type { UnitFormOutput, UnitFormValues } from './unitFormSchema';

/** Five decimals resolve about one metre. */
const COORDINATE_FRACTION_DIGITS = 5;

interface UnitLocationFieldsProps {
  form: UseFormReturn<UnitFormValues, unknown, UnitFormOutput>;
  coordinates: Coordinates | null;
  /** The farm's other units, which orient the map. */
  siblingUnits: readonly VineyardUnit[];
}

export function UnitLocationFields({ form, coordinates, siblingUnits }: UnitLocationFieldsProps): ReactNode {
  const { MapView, location: locationService, linking } = useServices();
  const [locationStatus, setLocationStatus] = useState<LocationResult['status'] | null>(null);

  function setCoordinates(newCoordinates: Coordinates): void {
    for (const name of ['lat', 'lon'] as const) {
      const text = String(Number(newCoordinates[name].toFixed(COORDINATE_FRACTION_DIGITS)));
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  async function locateDevice(): Promise<void> {
    const result = await locationService.getCurrentLocation();
    setLocationStatus(result.status);
    if (result.status === 'located') setCoordinates(result.coordinates);
  }

  return (
    <FormSection
      title="Location"
      caption={coordinates ? 'Tap the map to move the pin' : 'Tap the map to place the pin'}
    >
      <MapView
        accessibilityLabel="Map for the unit's location"
        pins={siblingUnits.map(createLocationPin)}
        pickedCoordinates={coordinates}
        onPickCoordinates={setCoordinates}
        style={styles.map}
      />
      <AppButton
        label="Use my location"
        glyph="crosshairs-gps"
        variant="secondary"
        isCompact
        onPress={locateDevice}
      />
      {locationStatus === 'denied' && (
        <Notice
          tone="medium"
          sprite="location"
          title="Location access is off"
          message="Tap the map to place the pin, or type the coordinates."
          action={{ label: 'Open settings', onPress: linking.openSettings }}
        />
      )}
      {locationStatus === 'unavailable' && (
        <Notice
          tone="medium"
          sprite="location"
          title="Your position was not found"
          message="Check that location is switched on, or place the pin by hand."
        />
      )}
      <FieldRow>
        <NumberField control={form.control} name="lat" label="Latitude" keypad="signed" suffix="°" />
        <NumberField control={form.control} name="lon" label="Longitude" keypad="signed" suffix="°" />
      </FieldRow>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  map: { height: 224, borderRadius: RADIUS.card },
});
