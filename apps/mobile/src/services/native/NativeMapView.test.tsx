import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MockMapView, Marker: View };
});

const PIN = {
  id: 'unit-1',
  coordinates: { lat: 44.6, lon: 7.9 },
  label: '72',
  color: 'red',
  accessibilityLabel: 'North slope, High',
};
const TOUCH_EVENT = { nativeEvent: { coordinate: { latitude: 45.1234567, longitude: 8 } } };

function createPickingMap(pickedCoordinates, onPickCoordinates = jest.fn()) {
  return <NativeMapView accessibilityLabel="Map" {...{ pickedCoordinates, onPickCoordinates }} />;
}

async function renderReadyMap(element) {
  await render(element);
  await fireEvent(screen.getByLabelText('Map'), 'mapReady');
  mockAnimateToRegion.mockClear();
}

it('shows a hybrid overview that leaves drags to its container', async () => {
  await render(<NativeMapView accessibilityLabel="Map" pins={[PIN]} />);

  expect(screen.getByLabelText('Map').props).toMatchObject({ mapType: 'hybrid', scrollEnabled: false });
});

it('reports the id of a pressed pin', async () => {
  const onPressPin = jest.fn();
  await render(<NativeMapView accessibilityLabel="Map" pins={[PIN]} onPressPin={onPressPin} />);

  await fireEvent.press(screen.getByText('72'));

  expect(onPressPin).toHaveBeenCalledWith('unit-1');
});

it('keeps a press on a pin from reaching the map', async () => {
  await render(<NativeMapView accessibilityLabel="Map" pins={[PIN]} onPickCoordinates={jest.fn()} />);

  expect(screen.getByLabelText('North slope, High')).toHaveProp('stopPropagation', true);
});

it('pans in pin-picking mode', async () => {
  await render(createPickingMap(null));

  expect(screen.getByLabelText('Map')).toHaveProp('scrollEnabled', true);
});

it.each([
  ['Map', 'press'],
  ['Chosen location', 'dragEnd'],
])('picks coordinates from "%s" on %s', async (label, eventName) => {
  const onPickCoordinates = jest.fn();
  await render(createPickingMap(PIN.coordinates, onPickCoordinates));

  await fireEvent(screen.getByLabelText(label), eventName, TOUCH_EVENT);

  expect(onPickCoordinates).toHaveBeenCalledWith({ lat: 45.1234567, lon: 8 });
});

it('keeps the viewport when a tapped position is passed back rounded', async () => {
  await renderReadyMap(createPickingMap(null));

  await fireEvent.press(screen.getByLabelText('Map'), TOUCH_EVENT);
  await screen.rerender(createPickingMap({ lat: 45.12346, lon: 8 }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('moves the viewport to coordinates that are set from outside', async () => {
  await renderReadyMap(createPickingMap(null));

  await screen.rerender(createPickingMap({ lat: -41.5, lon: 173.9 }));

  expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining({ longitude: 173.9 }));
});
