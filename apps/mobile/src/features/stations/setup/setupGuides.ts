export const PROTOCOL_OPTIONS = [
  { value: 'ecowitt', label: 'Ecowitt' },
  { value: 'ambient', label: 'Ambient' },
  { value: 'wunderground', label: 'Wunderground' },
  { value: 'json', label: 'Own logger' },
] as const;

export type StationProtocol = (typeof PROTOCOL_OPTIONS)[number]['value'];

export interface SetupGuide {
  steps: string[];
  /** Each value to enter in the station, by the name of its field there. */
  values: Record<string, string>;
}

const HTTP_PORT = '80';

export function createSetupGuide(
  protocol: StationProtocol,
  apiUrl: string,
  { externalId, key }: { externalId: string; key: string },
): SetupGuide {
  const url = new URL(apiUrl);
  // Consoles cannot use TLS, so an HTTPS server receives them on the plain HTTP port.
  const server = { Server: url.hostname, Port: (url.protocol === 'http:' && url.port) || HTTP_PORT };
  const lastStep = 'Enter the values below, set the interval to 60 seconds and save.';
  switch (protocol) {
    case 'ecowitt':
      return {
        steps: [
          'In the WSView Plus app, open your console, then Customized.',
          'Switch it on and choose the Ecowitt protocol.',
          lastStep,
        ],
        values: { ...server, 'Path (contains the key)': `/ingest/ecowitt/${key}` },
      };
    case 'ambient':
      return {
        steps: [
          'In the awnet app, open your console, then Customized.',
          'Switch it on and choose the Ambient Weather protocol.',
          lastStep,
        ],
        values: { ...server, 'Path (contains the key)': `/ingest/ambient/${key}?` },
      };
    case 'wunderground':
      return {
        steps: [
          'Open the custom server settings of your console, or of software such as WeeWX.',
          'Choose the Wunderground protocol.',
          lastStep,
        ],
        values: {
          ...server,
          Path: '/weatherstation/updateweatherstation.php?',
          'Station ID': externalId,
          Key: key,
        },
      };
    case 'json':
      return {
        steps: [
          'Have your logger POST JSON to the address below at least once an hour.',
          'Send the key in the header “Authorization: Bearer KEY”.',
          'Send a list named “readings”, each with time, airTempC, relHumidityPct, rainMm and, if measured, leafWetnessMin.',
        ],
        values: { Address: `${apiUrl}/stations/${externalId}/readings`, Key: key },
      };
  }
}
