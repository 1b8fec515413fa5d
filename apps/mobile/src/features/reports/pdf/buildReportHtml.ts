import type { Report } from '../buildReport';
import { DAY_LEVEL_LABELS } from '../dayStyles';
import type { ReportText } from '../describeReport';
import type { ReportRow, ReportSection } from '../ReportSection';
import {
  REPORT_LEVELS,
  WEEKDAY_INITIALS,
  buildCalendarMonths,
  countRiskDays,
  type CalendarDay,
  type CalendarMonth,
} from '../riskDays';
import { buildMarkup, type Markup } from './markup';
import { REPORT_STYLESHEET } from './reportStylesheet';

function renderDay(day: CalendarDay | null): Markup {
  return buildMarkup`<td class="${day?.level ?? 'outside'}">${day?.dayOfMonth}</td>`;
}

function renderMonth({ title, weeks }: CalendarMonth): Markup {
  return buildMarkup`<table class="month">
    <caption>${title}</caption>
    <tr>${WEEKDAY_INITIALS.map((initial) => buildMarkup`<th>${initial}</th>`)}</tr>
    ${weeks.map((week) => buildMarkup`<tr>${week.map(renderDay)}</tr>`)}
  </table>`;
}

function renderRiskDays({ riskDays, range }: Report, caption: string): Markup {
  const totals = REPORT_LEVELS.map(
    (level) =>
      buildMarkup`<div class="${level}"><b>${countRiskDays(riskDays, level)}</b> ${DAY_LEVEL_LABELS[level]}</div>`,
  );
  return buildMarkup`<section class="risk-days">
    <h2>Risk days</h2>
    <p class="caption">${caption}</p>
    <div class="totals">${totals}</div>
    ${buildCalendarMonths(riskDays, range).map(renderMonth)}
  </section>`;
}

function renderMeter(limitUsedPct: number): Markup {
  const className = limitUsedPct > 100 ? 'exceeded' : '';
  return buildMarkup`<div class="meter"><div class="${className}" style="width: ${limitUsedPct}%"></div></div>`;
}

function renderRow({ label, value, detail, warning, limitUsedPct }: ReportRow): Markup {
  return buildMarkup`<tr>
    <td>
      <b>${label}</b>
      ${limitUsedPct !== undefined && renderMeter(limitUsedPct)}
      <p class="caption">${detail}</p>
      <p class="warning">${warning}</p>
    </td>
    <td class="value">${value}</td>
  </tr>`;
}

function renderSection({ title, caption, rows, emptyText }: ReportSection): Markup {
  const emptyRow = buildMarkup`<tr><td colspan="2" class="caption">${emptyText}</td></tr>`;
  return buildMarkup`<table class="section">
    <thead><tr><th><h2>${title}</h2></th><th class="value caption">${caption}</th></tr></thead>
    <tbody>${rows.length > 0 ? rows.map(renderRow) : emptyRow}</tbody>
  </table>`;
}

export function buildReportHtml(report: Report, text: ReportText): string {
  return buildMarkup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>RowRose report: ${text.title}</title>
        <style>${REPORT_STYLESHEET}</style>
      </head>
      <body>
        <header>
          <p class="brand"><span>RowRose report</span><span>${text.period}</span></p>
          <h1>${text.title}</h1>
          <p>${text.subtitle}</p>
        </header>
        ${renderRiskDays(report, text.calendarCaption)}
        ${[...text.summarySections, ...text.logSections].map(renderSection)}
      </body>
    </html>`.source;
}
