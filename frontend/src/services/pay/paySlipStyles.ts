import { lightTheme } from '../../constants/theme';

export const PAGE_MARGIN_POINTS = 48;

const { colors } = lightTheme;

export const PAY_SLIP_STYLES = `
  @page {
    size: A4;
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font: 8pt sans-serif;
      color: ${colors.onSurfaceVariant};
    }
  }
  * { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colors.onSurface};
    overflow-wrap: anywhere;
  }

  header {
    display: flex;
    justify-content: space-between;
    gap: 24pt;
    padding-bottom: 12pt;
    border-bottom: 2pt solid ${colors.primary};
  }
  h1, h2 { font-size: 17pt; line-height: 1.25; }
  h1 { color: ${colors.primary}; }
  .title { text-align: right; white-space: nowrap; }

  .details { display: flex; gap: 24pt; margin: 10pt 0 18pt; }
  dl { flex: 1; }
  dt { margin-top: 7pt; font-size: 8pt; }
  header p, dt, thead, tfoot { color: ${colors.onSurfaceVariant}; }

  table { width: 100%; border-spacing: 0; font-variant-numeric: tabular-nums; }
  th, td { padding: 4pt 8pt; text-align: right; vertical-align: top; white-space: nowrap; }
  tr > :first-child { width: 100%; text-align: left; white-space: normal; }
  tr > :not(:first-child) { padding-left: 14pt; }
  thead th { font-size: 8pt; background: ${colors.background}; }
  tfoot td { padding-top: 16pt; font-size: 8pt; }
  .heading th { padding-top: 12pt; color: ${colors.primary}; }
  .line td { border-bottom: 0.5pt solid ${colors.outlineVariant}; }
  .total, .net { font-weight: bold; }
  .total td { padding-bottom: 10pt; }
  .net td { padding-block: 8pt; font-size: 12pt; background: ${colors.primaryContainer}; }

  tr { break-inside: avoid; }
  .heading { break-after: avoid; }
  .total, .net { break-before: avoid; }
`;
