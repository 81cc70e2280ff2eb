import type { ItemStatus } from '@/domain/itemHealth';
import type { CalendarDate } from '@/domain/model';

/** Must equal the widget's name in both plugins of app.config.ts. */
export const WIDGET_NAME = 'VehicleHealth';

export interface WidgetItem {
  name: string;
  status: ItemStatus;
  statusLabel: string;
  detail: string;
}

interface BaseContent {
  /** The link that a tap opens. */
  url: string;
  accessibilityLabel: string;
}

export interface MessageContent extends BaseContent {
  kind: 'message';
  title: string;
  message: string;
}

export interface HealthContent extends BaseContent {
  kind: 'health';
  vehicleName: string;
  /** Says how many items are known when the score covers fewer than all. */
  caption: string;
  score: number;
  scoreTone: ItemStatus;
  /** The known items with the most wear, worst first. */
  items: WidgetItem[];
}

/** Translated and formatted. It holds no null, which iOS cannot store in `UserDefaults`. */
export type WidgetContent = MessageContent | HealthContent;

export interface WidgetEntry {
  /** The entry applies from the start of this day until the next entry. */
  date: CalendarDate;
  content: WidgetContent;
}

/** Ordered by date. */
export type WidgetSnapshot = [WidgetEntry, ...WidgetEntry[]];

/** The home-screen widget. */
export interface Widget {
  /** Must be called while the entry module is evaluated, since Android renders without a screen. */
  register(): void;
  update(snapshot: WidgetSnapshot): Promise<void>;
}

export function selectWidgetContent(
  snapshot: WidgetSnapshot,
  currentDate: CalendarDate,
): WidgetContent {
  return (snapshot.findLast(({ date }) => date <= currentDate) ?? snapshot[0]).content;
}
