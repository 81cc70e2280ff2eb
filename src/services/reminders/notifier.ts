import { z } from 'zod';

/** `requestable` means that the system's permission dialog can still be shown. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** A payload outlives the app version that wrote it, so it is parsed when it returns. */
export const notificationTargetSchema = z.object({
  path: z.string(),
  subject: z.object({ vehicleId: z.string(), itemKey: z.string() }).optional(),
});

/** The route that a tap opens, and the item whose notifications the tap marks as read. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface SystemNotification {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** The operating system's local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Names the channel that Android lists in its settings. Must precede the first notification. */
  setChannelName(name: string): Promise<void>;
  present(notification: SystemNotification): Promise<void>;
  /** Replaces a scheduled notification with the same id. */
  schedule(notification: SystemNotification, time: Date): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  listPresentedIds(): Promise<string[]>;
  dismissPresented(id: string): Promise<void>;
  /**
   * Calls `listener` once per tap, starting with an earlier unhandled one such as the tap that
   * launched the app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
