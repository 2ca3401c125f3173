import * as Notifications from 'expo-notifications';

import { ExpoPushGateway } from '@/services/ExpoPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-1' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, 'device-1'],
  [false, null],
])('with granted %s, registers the token %s', async (granted, expectedToken) => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted } as never);
  expect(await new ExpoPushGateway().register()).toBe(expectedToken);
});

it('creates the Android channel before it requests permission', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true } as never);
  await new ExpoPushGateway().register();
  const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(promptOrder!);
});

it('delivers and clears the tap that launched the app', () => {
  const content = { title: 'Picks due', body: 'One hour left', data: { poolId: 'pool-1' } };
  const response = { notification: { request: { content } } };
  notifications.getLastNotificationResponse.mockReturnValue(response as never);
  const handler = jest.fn();
  new ExpoPushGateway().onOpen(handler);
  expect(handler).toHaveBeenCalledWith(content);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
