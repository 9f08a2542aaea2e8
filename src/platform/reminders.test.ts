import { createReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');

const PRESS_RESPONSE = { notification: { request: { identifier: 'order-id' } } };

it.each([true, false])('reports a permission result of %s', async (granted) => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await createReminders().requestPermission()).toBe(granted);
});

it("schedules by delay, so that the phone's clock does not matter", async () => {
  await createReminders().scheduleReminder({
    orderId: 'order-id',
    title: 'Pickup time',
    body: 'Order 12',
    delaySeconds: 90,
  });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'order-id',
    content: { title: 'Pickup time', body: 'Order 12', sound: true },
    trigger: { type: 'timeInterval', seconds: 90, channelId: 'pickup-reminders' },
  });
});

it('cancels a reminder by its order id', async () => {
  await createReminders().cancelReminder('order-id');

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('order-id');
});

it('lists the orders that have a reminder', async () => {
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'order-id' }]);

  expect(await createReminders().listOrderIds()).toEqual(['order-id']);
});

it('reports the press that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(PRESS_RESPONSE);
  const listener = jest.fn();

  createReminders().subscribeToPresses(listener);

  expect(listener).toHaveBeenCalledWith('order-id');
});

it('reports a press while the app is running', () => {
  const listener = jest.fn();
  createReminders().subscribeToPresses(listener);
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(PRESS_RESPONSE);

  expect(listener).toHaveBeenCalledWith('order-id');
});
