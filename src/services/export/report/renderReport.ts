import { chunk, keyBy } from 'es-toolkit';

import { formatRecordTitle } from '@/i18n/recordPhrases';

import { type Markup, markup } from './markup';
import { renderHealth } from './renderHealth';
import { renderHistory } from './renderHistory';
import { renderSummary } from './renderSummary';
import type { Receipt, Report } from './reportModel';
import { renderStyles } from './reportStyles';

const RECEIPTS_PER_ROW = 2;

function renderReceipts({ t, formatter, records, receipts }: Report): Markup | null {
  if (receipts.length === 0) return null;
  const viewsById = keyBy(records, ({ record }) => record.id);

  function renderReceipt({ number, recordId, imageUrl }: Receipt): Markup {
    const label = t('export.document.receipt', { count: 1, numbers: number });
    const view = viewsById[recordId];
    const image =
      imageUrl === null
        ? markup`<p class="subtle">${t('export.document.receiptMissing')}</p>`
        : markup`<img src="${imageUrl}" alt="${label}">`;
    return markup`<figure>
      <figcaption>
        <strong>${label}</strong>
        ${view ? `· ${formatter.formatDate(view.record.date)} · ${formatRecordTitle(t, view)}` : null}
      </figcaption>
      <div class="frame">${image}</div>
    </figure>`;
  }

  return markup`<section class="receipts">
    <h2>${t('export.document.receipts')}</h2>
    ${chunk(receipts, RECEIPTS_PER_ROW).map(
      (row) => markup`<div class="receipt-row">${row.map(renderReceipt)}</div>`,
    )}
  </section>`;
}

export function renderReport(report: Report): string {
  const { t, language, layout, summary } = report;
  return markup`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="format-detection" content="telephone=no">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
        <title>${t('export.report.title')} · ${summary.vehicle.name}</title>
        ${renderStyles(layout)}
      </head>
      <body>
        ${renderSummary(report)}
        ${renderHealth(report)}
        ${renderHistory(report)}
        ${renderReceipts(report)}
      </body>
    </html>`.source;
}
