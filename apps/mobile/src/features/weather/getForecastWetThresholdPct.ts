const WET_HUMIDITY_PCT = 90;

/** Returns the humidity from which a forecast hour is wet. `humidityBiasPct` is station minus forecast. */
export function getForecastWetThresholdPct(humidityBiasPct: number): number {
  return WET_HUMIDITY_PCT - humidityBiasPct;
}
