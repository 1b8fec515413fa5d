import type { Scan } from '../../api/types';

export function formatNdvi(ndvi: number): string {
  return ndvi.toFixed(2);
}

export function formatPri(pri: Scan['pri']): string {
  return pri === null ? '–' : pri.toFixed(3);
}
