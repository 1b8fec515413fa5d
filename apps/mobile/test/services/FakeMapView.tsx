import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { Coordinates } from '../../src/services/LocationService';
import type { MapViewProps } from '../../src/services/MapViewProps';

const FAKE_MAP_TAP_COORDINATES: Coordinates = { lat: 44.65, lon: 7.95 };

/**
 * Pins are buttons with the test id `map-pin-ID`; an emphasised pin is `selected`. In pin-picking mode,
 * pressing `map-surface` picks `FAKE_MAP_TAP_COORDINATES`.
 */
export function FakeMapView({
  accessibilityLabel,
  pins = [],
  onPressPin,
  pickedCoordinates,
  onPickCoordinates,
  style,
}: MapViewProps): ReactNode {
  return (
    <View testID="map" accessibilityLabel={accessibilityLabel} style={style}>
      {onPickCoordinates && (
        <Pressable
          testID="map-surface"
          accessibilityRole="button"
          onPress={() => onPickCoordinates(FAKE_MAP_TAP_COORDINATES)}
        />
      )}
      {pickedCoordinates && <View testID="map-picked-pin" />}
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          testID={`map-pin-${pin.id}`}
          accessibilityRole="button"
          accessibilityLabel={pin.accessibilityLabel}
          accessibilityState={{ selected: pin.isEmphasized ?? false }}
          style={{ backgroundColor: pin.color }}
          onPress={() => onPressPin?.(pin.id)}
        >
          <Text>{pin.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
