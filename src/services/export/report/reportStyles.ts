import { colorsByScheme } from '@/theme/colors';

import type { PageLayout } from '../../sharing/fileSharing';
import type { Markup } from './markup';

const colors = colorsByScheme.light;

const FONT_FAMILY = "-apple-system, Roboto, 'Noto Sans', 'Helvetica Neue', Arial, sans-serif";

export function renderStyles({ width, height, margin }: PageLayout): Markup {
  return {
    source: `<style>
      /* Only iOS has this property. There the printer sets the page, and both margins would add up. */
      @supports not (-webkit-touch-callout: none) {
        @page {
          size: ${width}pt ${height}pt;
          margin: ${margin}pt;
          @bottom-left { content: 'Odoledger'; font: 7.5pt ${FONT_FAMILY}; color: ${colors.textSubtle}; }
          @bottom-right {
            content: counter(page) ' / ' counter(pages);
            font: 7.5pt ${FONT_FAMILY};
            color: ${colors.textSubtle};
          }
        }
      }
      * { box-sizing: border-box; margin: 0; }
      html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
      body {
        font: 9pt/1.4 ${FONT_FAMILY};
        font-variant-numeric: tabular-nums;
        color: ${colors.text};
        overflow-wrap: anywhere;
      }
      strong { font-weight: 600; }
      .subtle { color: ${colors.textSubtle}; font-size: 8pt; font-weight: 400; }
      .footnote { margin-top: 6pt; color: ${colors.textSubtle}; font-size: 7.5pt; break-before: avoid; }
      .nowrap { white-space: nowrap; }
      .label, th {
        color: ${colors.textSubtle};
        font-size: 7pt;
        font-weight: 600;
        letter-spacing: 0.05em;
        text-transform: uppercase;
      }

      header { display: flex; align-items: center; justify-content: space-between; }
      .brand { display: flex; align-items: center; color: ${colors.primaryText}; font-size: 11pt; font-weight: 600; }
      .brand svg { width: 20pt; height: 20pt; margin-right: 7pt; }
      .brand rect { fill: ${colors.primary}; }
      .brand path { fill: none; stroke: ${colors.onPrimary}; stroke-width: 4.5; stroke-linecap: round; }
      h1 { margin-top: 18pt; font-size: 24pt; line-height: 1.2; letter-spacing: -0.01em; }
      .facts { margin-top: 3pt; color: ${colors.textSubtle}; font-size: 10pt; }
      .figures { display: flex; margin-top: 14pt; border-radius: 8pt; background: ${colors.surfaceRaised}; }
      .figure { flex: 1 1 auto; margin: 10pt 0; padding: 0 12pt; }
      .figure + .figure { border-left: 0.75pt solid ${colors.outlineStrong}; }
      .figure .value { font-size: 14pt; font-weight: 700; white-space: nowrap; }

      section { margin-top: 20pt; }
      h2 {
        display: flex;
        align-items: baseline;
        justify-content: space-between;
        margin-bottom: 4pt;
        font-size: 13pt;
        break-after: avoid;
      }
      table { width: 100%; border-spacing: 0; }
      table + table { margin-top: 12pt; }
      thead { break-inside: avoid; break-after: avoid; }
      tr { break-inside: avoid; }
      th, td { padding: 6pt 10pt 6pt 0; text-align: left; vertical-align: baseline; }
      th:last-child, td:last-child { padding-right: 0; }
      th { padding-top: 4pt; padding-bottom: 3pt; border-bottom: 1pt solid ${colors.text}; white-space: nowrap; }
      td { border-bottom: 0.5pt solid ${colors.outlineStrong}; }
      th.narrow { width: 16%; }
      th.wide { width: 29%; }
      .health td { padding-top: 3pt; padding-bottom: 3pt; }
      .status { font-weight: 600; white-space: nowrap; }
      .ok { color: ${colors.statusOk}; }
      .due_soon { color: ${colors.statusDueSoon}; }
      .overdue { color: ${colors.statusOverdue}; }
      .unknown { color: ${colors.textSubtle}; font-weight: 400; }

      th.year { color: ${colors.primaryText}; font-size: 11pt; font-weight: 700; letter-spacing: 0; }
      .amount { text-align: right; white-space: nowrap; }
      .line { display: flex; justify-content: space-between; gap: 10pt; font-size: 8pt; }
      .subtle + .line { margin-top: 3pt; }
      .line .nowrap { color: ${colors.textSubtle}; }
      .notes {
        margin-top: 4pt;
        padding-left: 6pt;
        border-left: 1.5pt solid ${colors.outline};
        font-size: 8pt;
        white-space: pre-wrap;
      }
      .total { break-before: avoid; }
      .total td { border-bottom: 0; font-weight: 700; text-align: right; }

      .receipts { margin-top: 0; break-before: page; }
      .receipt-row { display: flex; justify-content: space-between; padding: 10pt 1pt 0 0; break-inside: avoid; }
      figure { width: 49%; }
      figcaption { overflow: hidden; font-size: 8pt; text-overflow: ellipsis; white-space: nowrap; }
      .frame {
        display: flex;
        align-items: center;
        justify-content: center;
        height: ${Math.floor((height - 2 * margin) * 0.41)}pt;
        margin-top: 3pt;
        padding: 4pt;
        border: 0.5pt solid ${colors.outlineStrong};
        text-align: center;
      }
      .frame img { width: 100%; height: 100%; object-fit: contain; }
    </style>`,
  };
}
