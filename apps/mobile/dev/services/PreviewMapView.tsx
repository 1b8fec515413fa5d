import type { MouseEvent, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '../../src/components/Touchable';
import { useLayoutSize } from '../../src/components/useLayoutSize';
import type { Coordinates } from '../../src/services/LocationService';
import { MAP_PIN_SIZE, MapPinGraphic } from '../../src/services/map/MapPinGraphic';
import { useMapViewport } from '../../src/services/map/useMapViewport';
import type { MapViewProps } from '../../src/services/MapViewProps';
import { createMapProjection } from './createMapProjection';
import { PreviewMapTerrain } from './PreviewMapTerrain';

/** The drawn map cannot pan, so without pins it starts in a wine region (Langhe, Italy). */
const DEFAULT_PINS = [{ coordinates: { lat: 44.61, lon: 7.94 } }];

export function PreviewMapView(props: MapViewProps): ReactNode {
  const { accessibilityLabel, pins = [], onPressPin, pickedCoordinates, onPickCoordinates, style } = props;
  const { width, height, onLayout } = useLayoutSize();
  const parcelPins = pins.length > 0 ? pins : DEFAULT_PINS;
  const { region, pickCoordinates } = useMapViewport({ ...props, pins: parcelPins });
  const { projectCoordinates, unprojectPoint } = createMapProjection(region, width, height);
  const parcelPositions = parcelPins.map((pin) => pin.coordinates).concat(pickedCoordinates ?? []);

  function getPinStyle(coordinates: Coordinates, zIndex: number): ViewStyle {
    const { x, y } = projectCoordinates(coordinates);
    return { position: 'absolute', left: x - MAP_PIN_SIZE.width / 2, top: y - MAP_PIN_SIZE.height, zIndex };
  }

  function handleClick({ nativeEvent }: MouseEvent): void {
    pickCoordinates(unprojectPoint({ x: nativeEvent.offsetX, y: nativeEvent.offsetY }));
  }

  return (
    <View
      testID="map"
      role="group"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={[styles.map, style]}
    >
      <PreviewMapTerrain
        width={width}
        height={height}
        parcelPoints={parcelPositions.map(projectCoordinates)}
      />
      {pins.map((pin) => (
        <Touchable
          key={pin.id}
          testID={`map-pin-${pin.id}`}
          aria-label={pin.accessibilityLabel}
          onPress={() => onPressPin?.(pin.id)}
          style={getPinStyle(pin.coordinates, pin.isEmphasized ? 1 : 0)}
        >
          <MapPinGraphic {...pin} />
        </Touchable>
      ))}
      {pickedCoordinates && (
        <View testID="map-picked-pin" style={getPinStyle(pickedCoordinates, 2)}>
          <MapPinGraphic />
        </View>
      )}
      {onPickCoordinates && (
        <div
          data-testid="map-surface"
          onClick={handleClick}
          style={{ position: 'absolute', inset: 0, zIndex: 3, cursor: 'crosshair' }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
