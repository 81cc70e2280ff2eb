import type { ItemHealth, ItemStatus } from '@/domain/itemHealth';
import type { CalendarDate } from '@/domain/model';
import { compareChecklistOrder } from '@/domain/vehicleHealth';
import { createHealthPhrases, getItemName } from '@/i18n/healthPhrases';

import { type Markup, markup } from './markup';
import type { Report } from './reportModel';

/** These keep the statuses apart in a monochrome print. None has an emoji form. */
const STATUS_SYMBOLS: Record<ItemStatus, string> = {
  ok: '✓',
  due_soon: '△',
  overdue: '✕',
  unknown: '–',
};

export function renderHealth({ t, formatter, summary, currentDate }: Report): Markup {
  const { health, vehicle } = summary;
  const phrases = createHealthPhrases(t, formatter);

  function renderServicePoint(date?: CalendarDate, odometer?: number | null): Markup {
    const [firstLine = '—', secondLine = null] = [
      ...(date === undefined ? [] : [formatter.formatDate(date)]),
      ...(typeof odometer === 'number' ? [formatter.formatDistance(odometer, vehicle.unit)] : []),
    ];
    return markup`<td class="nowrap">${firstLine}<div class="subtle">${secondLine}</div></td>`;
  }

  function renderItem(item: ItemHealth): Markup {
    return markup`<tr>
      <td><strong>${getItemName(item, t)}</strong></td>
      <td>
        <span class="status ${item.status}">${STATUS_SYMBOLS[item.status]} ${phrases.getStatusLabel(item.status)}</span>
      </td>
      ${renderServicePoint(item.lastService?.date, item.lastService?.odometer)}
      ${renderServicePoint(item.calendar?.dueDate, item.distance?.dueOdometer)}
      <td>
        ${phrases.describeIntervals(item, vehicle.unit)}
        <div class="subtle">${t(`health.source.${item.source}`)}</div>
      </td>
    </tr>`;
  }

  return markup`<section>
    <h2>
      ${t('health.page.title')}
      <span class="subtle">${t(`health.source.${health.scheduleSource}`)} · ${t('export.document.asOf', { date: formatter.formatDate(currentDate) })}</span>
    </h2>
    <table class="health">
      <thead>
        <tr>
          <th>${t('export.document.item')}</th>
          <th class="narrow">${t('export.document.status')}</th>
          <th class="narrow">${t('export.document.lastService')}</th>
          <th class="narrow">${t('export.document.nextService')}</th>
          <th class="wide">${t('export.document.interval')}</th>
        </tr>
      </thead>
      <tbody>${[...health.items].sort(compareChecklistOrder).map(renderItem)}</tbody>
    </table>
    <p class="footnote">${t('export.document.healthNote')}</p>
  </section>`;
}
