import { calculateVehicleRate } from '@/domain/garage';
import { describeVehicle } from '@/domain/vehicle';
import { formatPeriod } from '@/i18n/periodPhrases';
import { createHealthPhrases } from '@/i18n/healthPhrases';
import { MARK_PATH } from '@/theme/mark';

import { type Markup, markup } from './markup';
import type { Report } from './reportModel';

function renderFigure(label: string, value: string, caption: string | null): Markup {
  return markup`<div class="figure">
    <div class="label">${label}</div>
    <div class="value">${value}</div>
    <div class="subtle">${caption}</div>
  </div>`;
}

function renderSpendFigure({ t, formatter, summary, period, spendMinor }: Report): Markup {
  // The rate covers the whole ownership, so it would not match the spend of a shorter period.
  const rate = period.kind === 'allTime' ? calculateVehicleRate(summary) : null;
  const caption =
    rate === null
      ? formatPeriod(t, formatter, period)
      : t('export.document.rate', { rate: formatter.formatRate(rate), unit: summary.vehicle.unit });
  return renderFigure(t('vehicle.totalSpend'), formatter.formatMoney(spendMinor), caption);
}

function renderFigures(report: Report): Markup {
  const { t, formatter, summary, records } = report;
  const { vehicle, health, currentOdometer } = summary;
  const firstDate = records.at(-1)?.record.date;
  const purchaseOdometer = formatter.formatDistance(vehicle.purchaseOdometer, vehicle.unit);
  return markup`<div class="figures">
    ${renderFigure(
      t('odometer.label'),
      formatter.formatDistance(currentOdometer, vehicle.unit),
      t('export.document.countedFrom', { odometer: purchaseOdometer }),
    )}
    ${renderFigure(
      t('export.records'),
      formatter.formatInteger(records.length),
      firstDate ? t('period.since', { date: formatter.formatDate(firstDate) }) : null,
    )}
    ${renderFigure(
      t('export.document.score'),
      health.score === null ? '—' : t('export.document.scoreValue', { score: health.score }),
      createHealthPhrases(t, formatter).getScoreCaption(health),
    )}
    ${report.includesCosts && renderSpendFigure(report)}
  </div>`;
}

export function renderSummary(report: Report): Markup {
  const { t, formatter, summary, currentDate } = report;
  const { vehicle } = summary;
  const { purchaseDate, soldDate } = vehicle;
  const facts = [
    describeVehicle(vehicle),
    t(`vehicle.powertrain.${vehicle.powertrain}`),
    purchaseDate && t('export.document.boughtOn', { date: formatter.formatDate(purchaseDate) }),
    soldDate && t('vehicle.soldOn', { date: formatter.formatDate(soldDate) }),
  ];
  return markup`<header>
      <div class="brand">
        <svg viewBox="0 0 64 64"><rect width="64" height="64" rx="15"/><path d="${MARK_PATH}"/></svg>
        ${t('export.report.title')}
      </div>
      <div class="subtle">${formatter.formatDate(currentDate)}</div>
    </header>
    <h1>${vehicle.name}</h1>
    <p class="facts">${facts.filter(Boolean).join(' · ')}</p>
    ${renderFigures(report)}
    <p class="footnote">${t('export.document.disclaimer')}</p>`;
}
