import axios from 'axios';

import type { Phone } from './Phone';

function readSetupValue(phone: Phone, label: string): Promise<string> {
  return phone.getText(label).locator('+ *').innerText();
}

/** Posts a reading of 17.4 °C with the address and key that the set-up screen shows for an own logger. */
export async function sendStationReading(phone: Phone): Promise<void> {
  await phone.tapControls('Own logger');
  const url = await readSetupValue(phone, 'Address');
  const key = await readSetupValue(phone, 'Key');
  const reading = { time: new Date().toISOString(), airTempC: 17.4, relHumidityPct: 83, rainMm: 0 };
  await axios.post(url, { readings: [reading] }, { headers: { Authorization: `Bearer ${key}` } });
}
