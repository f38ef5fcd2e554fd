import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import type { NotificationPermission } from '@/adapters/notifier';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined while it loads. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<NotificationPermission>;
}

export function useNotificationPermission(): PermissionState {
  const { notifier } = useAdapters();
  const queryClient = useQueryClient();
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.getPermission(),
  });

  // The user may return from the system settings with another answer.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return {
    permission: data,
    async requestPermission() {
      const permission = await notifier.requestPermission();
      queryClient.setQueryData(QUERY_KEY, permission);
      return permission;
    },
  };
}
