import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { COLUMN_NAMES, type ColumnName } from './parsing/findHeader';

const COLUMN_EXAMPLES: Record<ColumnName, string> = {
  timestamp: '2027-06-09 14:30:05',
  lat: '44.6102',
  lon: '7.9415',
  wavelength_nm: '670',
  reflectance: '0.052',
};

export function ScanFormatCard(): ReactNode {
  return (
    <Card title="Expected format" accessory="CSV">
      <AppText>One row for each wavelength of each sample, under these five column names:</AppText>
      {COLUMN_NAMES.map((columnName) => (
        <DetailRow key={columnName} label={columnName} value={COLUMN_EXAMPLES[columnName]} />
      ))}
      <AppText variant="caption">
        Reflectance can be 0 to 1 or a percentage. NDVI needs values around 670 and 800 nm, and PRI around 531
        and 570 nm. Semicolons and decimal commas are fine.
      </AppText>
    </Card>
  );
}
