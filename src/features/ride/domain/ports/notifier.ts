export interface NotificationContent {
  readonly title: string;
  readonly body: string;
}

/** Local notifications for prompts. No method rejects. */
export interface Notifier {
  readonly hasPermission: () => Promise<boolean>;
  /**
   * Shows the system's permission dialog if it is still available, and
   * resolves to whether notifications are allowed.
   *
   * @param channelName - The name of the prompts in Android's settings.
   */
  readonly requestPermission: (channelName: string) => Promise<boolean>;
  /** Shows a notification now, with sound and vibration. */
  readonly postNotification: (content: NotificationContent) => Promise<void>;
  readonly dismissNotifications: () => Promise<void>;
  /**
   * Reports each tap on a notification, including the one that launched the
   * app. Returns the stop function.
   */
  readonly watchTaps: (listener: () => void) => () => void;
}
