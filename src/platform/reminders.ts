import * as Notifications from 'expo-notifications';

import type { Reminder, Reminders, Unsubscribe } from './types';

const CHANNEL_ID = 'pickup-reminders';

async function requestPermission(): Promise<boolean> {
  // Android 13 and later prompt only once a channel exists. The call does nothing on iOS.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Pickup reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

/** The order id is the notification's identifier, so an order has at most one reminder. */
async function scheduleReminder({ orderId, title, body, delaySeconds }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: orderId,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: delaySeconds,
      channelId: CHANNEL_ID,
    },
  });
}

async function listOrderIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

function subscribeToPresses(listener: (orderId: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createReminders(): Reminders {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    requestPermission,
    scheduleReminder,
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    listOrderIds,
    subscribeToPresses,
  };
}
