import { COLORS, TONES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(darkColor: string, lightColor: string) {
  return (computeLuminance(lightColor) + 0.05) / (computeLuminance(darkColor) + 0.05);
}

it.each(Object.entries(TONES))('keeps text readable in the %s tone', (_name, tone) => {
  expect(computeContrast(tone.text, tone.fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  expect(computeContrast(COLORS.textSecondary, tone.fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  expect(computeContrast(tone.solid, COLORS.onPrimary)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each([
  ['textSecondary', 'disabled'],
  ['primaryMuted', 'track'],
  ['placeholder', 'surface'],
  ['temperatureText', 'surface'],
  ['humidityText', 'surface'],
  ['rainText', 'surface'],
] as const)('keeps %s readable on %s', (textName, backgroundName) => {
  expect(computeContrast(COLORS[textName], COLORS[backgroundName])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
