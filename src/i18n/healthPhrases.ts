import type { TFunction } from 'i18next';

import { getApproximateDuration, getExactDuration, type Duration } from '@/domain/duration';
import type { ServiceIntervals } from '@/domain/generalGuidance';
import {
  getLimitingProgress,
  type IntervalKind,
  type ItemHealth,
  type ItemStatus,
} from '@/domain/itemHealth';
import { isStandardItemKey, type DistanceUnit, type HealthItem } from '@/domain/model';
import type { Lifespan } from '@/domain/partTimeline';
import {
  findWorstItem,
  listAttentionItems,
  type HealthScore,
  type VehicleHealth,
} from '@/domain/vehicleHealth';

import type { Formatter } from './formatter';

/** German inflects a duration after "in". */
type DurationForm = 'duration' | 'dativeDuration';

export interface HealthPhrases {
  /** `Due soon` */
  getStatusLabel(status: ItemStatus): string;
  /** `Overdue by 336 mi`, `Due soon · 3,305 mi left`, `Due today` */
  describeStatus(item: ItemHealth, unit: DistanceUnit): string;
  /** `Oil overdue by 336 mi`, `Brakes due in 3,305 mi` */
  describeNamedStatus(item: ItemHealth, unit: DistanceUnit): string;
  /** `Oil overdue by 336 mi · 1 more due`, `Nothing due` */
  describeWorstItem(health: VehicleHealth, unit: DistanceUnit): string;
  /** `5,877 mi left · 277 days left`, or what an unknown item lacks. */
  describeRemaining(item: ItemHealth, unit: DistanceUnit): string;
  /** `336 mi over`, `277 days left` */
  describeIntervalRemaining(kind: IntervalKind, remaining: number, unit: DistanceUnit): string;
  /** `10,000 km or 1 year` */
  describeIntervals(item: ServiceIntervals, unit: DistanceUnit): string;
  /** `12,400 mi · 14 months` */
  describeLifespan(lifespan: Lifespan, unit: DistanceUnit): string;
  /** `3 of 8 known`; null when the score covers every item or none. */
  describeKnownCount(score: HealthScore): string | null;
  /** `Not enough data` without a score, and otherwise like `describeKnownCount`. */
  getScoreCaption(score: HealthScore): string | null;
  /** `Health score 80 of 100, 7 of 8 known`, `Not enough data` */
  describeScore(score: HealthScore): string;
}

export function getItemName(item: Pick<HealthItem, 'key' | 'name'>, t: TFunction): string {
  return isStandardItemKey(item.key) ? t(`health.items.${item.key}`) : (item.name ?? '');
}

export function createHealthPhrases(t: TFunction, formatter: Formatter): HealthPhrases {
  function formatDuration({ count, unit }: Duration, form: DurationForm = 'duration'): string {
    return t(`health.${form}.${unit}`, formatter.getCountValues(count));
  }

  function formatRemainder(
    kind: IntervalKind,
    value: number,
    unit: DistanceUnit,
    form?: DurationForm,
  ): string {
    return kind === 'distance'
      ? formatter.formatDistance(Math.abs(value), unit)
      : formatDuration(getApproximateDuration(Math.abs(value)), form);
  }

  function describeIntervalRemaining(
    kind: IntervalKind,
    remaining: number,
    unit: DistanceUnit,
  ): string {
    if (remaining === 0) return t(`health.dueNow.${kind}`);
    const amount = formatRemainder(kind, remaining, unit);
    return t(remaining < 0 ? 'health.remaining.over' : 'health.remaining.left', { amount });
  }

  function describeNamedStatus(item: ItemHealth, unit: DistanceUnit): string {
    const name = getItemName(item, t);
    const limit = getLimitingProgress(item);
    if (limit === null) return t('health.named.unknown', { name });
    const { kind, remaining } = limit;
    if (remaining === 0) return t(`health.named.dueNow.${kind}`, { name });
    return remaining < 0
      ? t('health.named.overdue', { name, amount: formatRemainder(kind, remaining, unit) })
      : t('health.named.dueIn', {
          name,
          amount: formatRemainder(kind, remaining, unit, 'dativeDuration'),
        });
  }

  function describeKnownCount({ knownCount, applicableCount }: HealthScore): string | null {
    return knownCount === 0 || knownCount === applicableCount
      ? null
      : t('health.score.knownCount', { knownCount, applicableCount });
  }

  return {
    describeIntervalRemaining,
    describeKnownCount,
    describeNamedStatus,

    getStatusLabel: (status) => t(`health.status.${status}`),

    describeStatus(item, unit) {
      const limit = getLimitingProgress(item);
      const statusLabel = t(`health.status.${item.status}`);
      if (limit === null) return statusLabel;
      const { kind, remaining } = limit;
      if (remaining < 0) {
        return t('health.overdueBy', { amount: formatRemainder(kind, remaining, unit) });
      }
      const remainingText = describeIntervalRemaining(kind, remaining, unit);
      return remaining === 0 ? remainingText : `${statusLabel} · ${remainingText}`;
    },

    describeWorstItem(health, unit) {
      const [worstItem, ...otherItems] = listAttentionItems(health);
      if (worstItem === undefined) {
        return t(
          findWorstItem(health) ? 'health.attention.nothingDue' : 'health.attention.notSetUp',
        );
      }
      const status = describeNamedStatus(worstItem, unit);
      return otherItems.length === 0
        ? status
        : t('health.attention.andMore', { status, count: otherItems.length });
    },

    describeRemaining(item, unit) {
      if (item.missingInput !== null) return t(`health.missingInput.${item.missingInput}`);
      return (['distance', 'calendar'] as const)
        .flatMap((kind) => {
          const progress = item[kind];
          return progress === null ? [] : describeIntervalRemaining(kind, progress.remaining, unit);
        })
        .join(' · ');
    },

    describeIntervals({ intervalDistance, intervalDays }, unit) {
      const distance =
        intervalDistance === null ? null : formatter.formatDistance(intervalDistance, unit);
      const time = intervalDays === null ? null : formatDuration(getExactDuration(intervalDays));
      if (distance !== null && time !== null) return t('health.interval.both', { distance, time });
      return distance ?? time ?? t('health.interval.none');
    },

    describeLifespan({ distance, days }, unit) {
      const time = formatDuration(getApproximateDuration(days));
      return distance === null ? time : `${formatter.formatDistance(distance, unit)} · ${time}`;
    },

    getScoreCaption: (healthScore) =>
      healthScore.score === null
        ? t('health.score.notEnoughData')
        : describeKnownCount(healthScore),

    describeScore(healthScore) {
      if (healthScore.score === null) return t('health.score.notEnoughData');
      const scoreText = t('health.score.description', { score: healthScore.score });
      const knownCountText = describeKnownCount(healthScore);
      return knownCountText === null ? scoreText : `${scoreText}, ${knownCountText}`;
    },
  };
}
