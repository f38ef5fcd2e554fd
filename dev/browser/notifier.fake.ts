import type { NotificationPermission, Notifier } from '@/adapters/notifier';

import { recordCall } from './recordCall';

declare global {
  interface Window {
    /** Set by a test: the notification whose tap launches the app. */
    launchNotificationId?: string;
    /** Set by a test: the answer to the permission prompt. */
    notificationPromptAnswer?: NotificationPermission;
    tapNotification?: (id: string) => void;
  }
}

const DELIVERY_INTERVAL_MS = 1000;

interface SystemState {
  permission: NotificationPermission;
  pending: { id: string; time: number; text: string }[];
}

/** Records calls and deliveries. Its state survives a reload, as the system's does a restart. */
export function createFakeNotifier(): Notifier {
  const state: SystemState = JSON.parse(localStorage.getItem('notifier') ?? 'null') ?? {
    permission: 'undetermined',
    pending: [],
  };

  function updateState(changes: Partial<SystemState>): void {
    localStorage.setItem('notifier', JSON.stringify(Object.assign(state, changes)));
  }

  function removePending(id: string): void {
    updateState({ pending: state.pending.filter((notification) => notification.id !== id) });
  }

  setInterval(() => {
    for (const { id, text } of state.pending.filter(({ time }) => time <= Date.now())) {
      removePending(id);
      void recordCall('notifier.deliver', id, text);
    }
  }, DELIVERY_INTERVAL_MS);

  return {
    schedule(id, date, text) {
      removePending(id);
      updateState({ pending: [...state.pending, { id, time: date.getTime(), text }] });
      return recordCall('notifier.schedule', id, date, text);
    },
    cancel(id) {
      removePending(id);
      return recordCall('notifier.cancel', id);
    },
    listScheduledIds: async () => state.pending.map(({ id }) => id),
    getPermission: async () => state.permission,
    async requestPermission() {
      updateState({ permission: window.notificationPromptAnswer ?? 'granted' });
      await recordCall('notifier.requestPermission');
      return state.permission;
    },
    subscribeToTaps(onTap) {
      if (window.launchNotificationId) onTap(window.launchNotificationId);
      delete window.launchNotificationId;
      window.tapNotification = onTap;
      return () => delete window.tapNotification;
    },
  };
}
