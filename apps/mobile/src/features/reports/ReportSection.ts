export interface ReportRow {
  label: string;
  value: string;
  detail?: string;
  warning?: string;
  /** Use of a legal limit; above 100 it is exceeded. */
  limitUsedPct?: number;
}

/** A worded part of the report. The screen and the PDF draw the same sections. */
export interface ReportSection {
  title: string;
  caption?: string;
  rows: ReportRow[];
  /** Shown when there are no rows. */
  emptyText?: string;
}
