import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse
} from 'expo-notifications';
import type { JobMessage, ServiceEvent } from '@/store/ports';

// The notification that says a job finished or failed.

const CHANNEL = 'results';

export async function post({ jobId, channel, title, body }: JobMessage): Promise<void> {
  await setNotificationChannelAsync(CHANNEL, {
    name: channel,
    importance: AndroidImportance.DEFAULT
  });
  await scheduleNotificationAsync({
    identifier: jobId,
    content: { title, body, data: { jobId } },
    trigger: { channelId: CHANNEL }
  });
}

export const withdraw = (jobId: string) => dismissNotificationAsync(jobId);

export function listen(handle: (event: ServiceEvent) => Promise<void>): void {
  function onTap(response: NotificationResponse | null) {
    const jobId = response?.notification.request.content.data?.jobId;
    if (typeof jobId !== 'string') return;
    clearLastNotificationResponse();
    void handle({ jobId, action: 'open' });
  }

  addNotificationResponseReceivedListener(onTap);
  onTap(getLastNotificationResponse());
}
