export const COLORS = {
  background: '#FAFFF0',
  surface: '#FFFFFF',
  border: '#D3E2C4',
  inputBorder: '#B4C9A2',
  track: '#EAF2DE',
  primary: '#1F5D01',
  primaryLight: '#4C9A2A',
  primaryMuted: '#46702F',
  onPrimary: '#FFFFFF',
  text: '#171F14',
  textSecondary: '#56634E',
  textLabel: '#394433',
  placeholder: '#6B7763',
  danger: '#B3261E',
  disabled: '#E1E8D7',
  backdrop: 'rgba(23, 31, 20, 0.48)',
  glassTop: 'rgba(255, 255, 255, 0.96)',
  glassBottom: 'rgba(226, 241, 218, 0.82)',
  temperature: '#E87B4B',
  temperatureText: '#B04A1C',
  humidity: '#2AA5B5',
  humidityText: '#14707C',
  rain: '#3A7ED5',
  rainText: '#1F5AA6',
} as const;

/** `info` marks protection and forecasts; `unknown` marks missing or outdated data. */
export type Tone = 'low' | 'medium' | 'high' | 'info' | 'unknown';

interface ToneColors {
  /** Has a contrast of at least 4.5 on `fill`, `surface` and white. */
  text: string;
  /** Background of a badge. */
  fill: string;
  /** Bars, lines and arcs. */
  graphic: string;
  /** Background of white text, such as a map pin. */
  solid: string;
  /** Background of a card. */
  surface: string;
  border: string;
}

export const TONES: Record<Tone, ToneColors> = {
  low: {
    text: '#23650F',
    fill: '#E3F3D7',
    graphic: '#5DAE3B',
    solid: '#2F7D1B',
    surface: '#F2FAEB',
    border: '#BFDFA9',
  },
  medium: {
    text: '#7A5200',
    fill: '#FFF1C7',
    graphic: '#F4B63F',
    solid: '#A06A00',
    surface: '#FFF9E5',
    border: '#F0D994',
  },
  high: {
    text: '#B3261E',
    fill: '#FDE7E3',
    graphic: '#DE4A3C',
    solid: '#C9372C',
    surface: '#FFF4F1',
    border: '#F3C1B9',
  },
  info: {
    text: '#1F5AA6',
    fill: '#E0EDFF',
    graphic: '#58AEF0',
    solid: '#2B6CC4',
    surface: '#EFF5FF',
    border: '#C3DAF7',
  },
  unknown: {
    text: '#56634E',
    fill: '#ECEEE9',
    graphic: '#AEB6A8',
    solid: '#66725F',
    surface: '#F6F7F4',
    border: '#D9DDD4',
  },
};
