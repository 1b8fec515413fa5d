import { createSetupGuide } from './setupGuides';

const STATION = { externalId: 'WS-1', key: 'abc123' };

test.each([
  ['https://api.example.com', 'api.example.com', '80'],
  ['https://api.example.com:8443', 'api.example.com', '80'],
  ['http://192.168.1.20:8000', '192.168.1.20', '8000'],
])('a console reaches %s over plain HTTP', (apiUrl, expectedServer, expectedPort) => {
  expect(createSetupGuide('ecowitt', apiUrl, STATION).values).toMatchObject({
    Server: expectedServer,
    Port: expectedPort,
  });
});

test('a logger gets the address of the JSON endpoint', () => {
  expect(createSetupGuide('json', 'https://api.example.com', STATION).values).toEqual({
    Address: 'https://api.example.com/stations/WS-1/readings',
    Key: 'abc123',
  });
});
