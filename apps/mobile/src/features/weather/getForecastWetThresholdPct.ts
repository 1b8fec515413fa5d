import { ENGINE_THRESHOLDS } from '../../api/generated/engineThresholds';

/** Returns the humidity from which a forecast hour is wet. `humidityBiasPct` is station minus forecast. */
export function getForecastWetThresholdPct(humidityBiasPct: number): number {
  return ENGINE_THRESHOLDS.wetHumidityPct - humidityBiasPct;
}
