import type {
  NotificationContent,
  Notifier,
} from '@/features/ride/domain/ports/notifier';

export interface FakeNotifier extends Notifier {
  /** The notifications on display, oldest first. */
  readonly notifications: NotificationContent[];
  /** Both the current permission and the answer to a request. */
  isAllowed: boolean;
  requestCount: number;
  readonly tapNotification: () => void;
}

export function createFakeNotifier(): FakeNotifier {
  const tapListeners = new Set<() => void>();
  const notifier: FakeNotifier = {
    notifications: [],
    isAllowed: true,
    requestCount: 0,
    hasPermission: async () => notifier.isAllowed,
    requestPermission: async () => {
      notifier.requestCount += 1;
      return notifier.isAllowed;
    },
    postNotification: async (content) => {
      if (notifier.isAllowed) notifier.notifications.push(content);
    },
    dismissNotifications: async () => {
      notifier.notifications.length = 0;
    },
    watchTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification: () => tapListeners.forEach((listener) => listener()),
  };
  return notifier;
}
