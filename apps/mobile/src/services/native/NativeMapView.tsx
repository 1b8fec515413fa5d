import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker } from 'react-native-maps';

import { COLORS } from '../../constants/colors';
import { MAP_PIN_SIZE, MapPinGraphic } from '../map/MapPinGraphic';
import { useMapViewport } from '../map/useMapViewport';
import type { MapViewProps } from '../MapViewProps';

/** Apple Maps centres a marker on its coordinate; Google Maps anchors its bottom edge by default. */
const PIN_CENTER_OFFSET = { x: 0, y: -MAP_PIN_SIZE.height / 2 };

export function NativeMapView(props: MapViewProps): ReactNode {
  const { accessibilityLabel, pins = [], onPressPin, pickedCoordinates, onPickCoordinates, style } = props;
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { region, pickCoordinates } = useMapViewport(props);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const isPicking = onPickCoordinates !== undefined;

  useEffect(() => {
    if (isMapReady) mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isMapReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handlePick({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    if (isPicking) pickCoordinates({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <View style={[styles.container, style]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        mapType="hybrid"
        initialRegion={region}
        // A scrollable map takes every drag from the pager or scroll view that contains it.
        scrollEnabled={isPicking}
        zoomEnabled={isPicking}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={handlePick}
        style={StyleSheet.absoluteFill}
      >
        {pins.map(({ id, coordinates, accessibilityLabel: pinLabel, ...appearance }) => (
          <Marker
            // Android draws a marker into a bitmap, which it does not refresh for a new colour.
            key={[id, appearance.label, appearance.color, appearance.isEmphasized].join()}
            // A press would otherwise bubble to the map, which would pick this pin's coordinates.
            stopPropagation
            accessibilityLabel={pinLabel}
            coordinate={{ latitude: coordinates.lat, longitude: coordinates.lon }}
            centerOffset={PIN_CENTER_OFFSET}
            zIndex={appearance.isEmphasized ? 1 : 0}
            onPress={() => onPressPin?.(id)}
          >
            <MapPinGraphic {...appearance} />
          </Marker>
        ))}
        {pickedCoordinates && (
          <Marker
            draggable={isPicking}
            stopPropagation
            accessibilityLabel="Chosen location"
            coordinate={{ latitude: pickedCoordinates.lat, longitude: pickedCoordinates.lon }}
            centerOffset={PIN_CENTER_OFFSET}
            zIndex={2}
            onDragEnd={handlePick}
          >
            <MapPinGraphic />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: COLORS.track },
});
