import { computeMapRegion } from './computeMapRegion';

it('shows the world without any position', () => {
  expect(computeMapRegion([]).latitudeDelta).toBe(120);
});

it('zooms to the minimum span around one position', () => {
  expect(computeMapRegion([{ lat: 44, lon: 8 }])).toEqual({
    latitude: 44.0004,
    longitude: 8,
    latitudeDelta: 0.004,
    longitudeDelta: 0.004,
  });
});

it('pads the bounds of several positions', () => {
  const region = computeMapRegion([
    { lat: -41, lon: 173 },
    { lat: -42, lon: 174 },
  ]);

  expect(region).toEqual({ latitude: -41.3, longitude: 173.5, latitudeDelta: 2, longitudeDelta: 1.4 });
});

it('limits the spans for positions at the extremes of the globe', () => {
  const region = computeMapRegion([
    { lat: -90, lon: -180 },
    { lat: 90, lon: 180 },
  ]);

  expect(region).toMatchObject({ latitudeDelta: 170, longitudeDelta: 359 });
});
