// Generated from apps/api/dev/engine_thresholds.py by `npm run generate:api`. Do not edit.
export const ENGINE_THRESHOLDS = {
  "mediumFromScore": 35,
  "highFromScore": 65,
  "wetHumidityPct": 90.0,
  "coverageWindowHours": 48,
  "minActionableRainMm": 2.5,
  "activeSymptomDays": 21,
  "minCoveredAreaPct": 90.0,
  "downyMildew": {
    "mild": {
      "tempC": 20.0,
      "wetHours": 5
    },
    "cool": {
      "tempC": 10.0,
      "wetHours": 10
    },
    "flowering": {
      "tempC": 20.0,
      "wetHours": 3
    }
  },
  "powderyMildew": {
    "continuousHours": 6,
    "tempRangeC": [
      21.0,
      30.0
    ],
    "actionableIndex": 60
  },
  "botrytis": {
    "tempC": 20.0,
    "wetHours": 13
  },
  "blackRot": {
    "tempC": 20.0,
    "wetHours": 12
  },
  "sprayWindow": {
    "maxWindSpeedKmh": 19.0,
    "maxTempC": 28.0,
    "dryingHours": 2,
    "rainTimingMarginHours": 6.0
  }
} as const;
