import { COLORS, TONES } from '../../../constants/colors';
import { DAY_COLORS } from '../dayStyles';
import { buildMarkup } from './markup';

const LEVEL_RULES = Object.entries(DAY_COLORS).map(
  ([level, { background, border, text }]) =>
    buildMarkup`.${level} { background: ${background}; border: 1px solid ${border}; color: ${text}; }`,
);

export const REPORT_STYLESHEET = buildMarkup`
  @page { size: A4; margin: 40pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${COLORS.text}; }
  h1, p, td { overflow-wrap: anywhere; }
  header { padding: 16pt 18pt; border-radius: 12pt; background: ${COLORS.primary}; color: ${COLORS.onPrimary}; }
  header .brand { display: flex; justify-content: space-between; font-weight: 700; color: ${COLORS.border}; }
  h1 { margin: 8pt 0 2pt; font-size: 22pt; line-height: 1.15; }
  h2 { font-size: 13pt; color: ${COLORS.primary}; }
  .caption { font-size: 8.5pt; font-weight: 400; color: ${COLORS.textSecondary}; }
  .warning { font-size: 8.5pt; font-weight: 700; color: ${TONES.high.text}; }

  .risk-days { margin-top: 16pt; }
  .totals { display: flex; gap: 8pt; margin: 8pt 0 4pt; }
  .totals div { flex: 1; padding: 6pt 10pt; border-radius: 8pt; font-weight: 700; }
  .totals b { margin-right: 4pt; font-size: 18pt; }
  .month { display: inline-table; width: 24%; margin: 6pt 1% 0 0; vertical-align: top; table-layout: fixed; }
  .month { border-spacing: 1.5pt; font-size: 7pt; text-align: center; break-inside: avoid; }
  .month caption { padding-left: 2pt; font-size: 9pt; font-weight: 700; text-align: left; }
  .month th { color: ${COLORS.textSecondary}; font-weight: 400; }
  .month td { height: 14pt; border-radius: 3pt; }
  .outside { color: ${TONES.unknown.graphic}; }
  ${LEVEL_RULES}

  .section { width: 100%; margin-top: 16pt; border-collapse: collapse; }
  .section th { padding-bottom: 4pt; border-bottom: 1.5pt solid ${COLORS.primary}; text-align: left; }
  .section td { padding: 4pt 0; border-bottom: 0.5pt solid ${COLORS.border}; vertical-align: top; }
  .section tr { break-inside: avoid; }
  .section thead { break-after: avoid; }
  .section .value { padding-left: 12pt; text-align: right; white-space: nowrap; }
  .meter { height: 5pt; margin: 3pt 0; overflow: hidden; border-radius: 3pt; background: ${COLORS.track}; }
  .meter div { height: 100%; background: ${TONES.low.graphic}; }
  .meter .exceeded { background: ${TONES.high.graphic}; }
`;
