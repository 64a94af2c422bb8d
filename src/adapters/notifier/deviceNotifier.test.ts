import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { setUpDeviceTimeZone } from '@test/timeZone';

import { deviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const foregroundHandler = library.setNotificationHandler.mock.calls[0]?.[0];

const TEXT = { title: 'Title', body: 'Body', path: 'results/2026-11' };
const DRAW_INSTANT = new Date('2027-01-25T09:00+08:00');

async function scheduleRequest() {
  await deviceNotifier.schedule('draw:2026-11', DRAW_INSTANT, TEXT);
  return library.scheduleNotificationAsync.mock.lastCall![0];
}

beforeEach(() => jest.clearAllMocks());

describe('deviceNotifier', () => {
  describe.each(['Asia/Taipei', 'Asia/Jakarta', 'Asia/Tokyo', 'America/Los_Angeles'])(
    'on a device in %s',
    (timeZone) => {
      setUpDeviceTimeZone(timeZone);

      it('builds the trigger of the platform for 09:00 Taiwan time', async () => {
        expect((await scheduleRequest()).trigger).toEqual(
          Platform.select<object>({
            ios: {
              type: 'calendar',
              timezone: 'Asia/Taipei',
              year: 2027,
              month: 1,
              day: 25,
              hour: 9,
              minute: 0,
            },
            android: { type: 'date', date: DRAW_INSTANT, channelId: 'default' },
          }),
        );
      });
    },
  );

  it('lists a scheduled notification with its id and date', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleRequest()] as never);
    expect(await deviceNotifier.listPending()).toEqual([
      { id: 'draw:2026-11', date: DRAW_INSTANT },
    ]);
  });

  it('posts with an immediate trigger', async () => {
    await deviceNotifier.post('deals', TEXT);
    expect(library.scheduleNotificationAsync.mock.lastCall![0].trigger).toEqual({
      channelId: 'default',
    });
  });

  it('shows a notification that arrives in the foreground', async () => {
    expect(await foregroundHandler?.handleNotification({} as never)).toMatchObject({
      shouldShowBanner: true,
    });
  });

  it.each([
    [
      'iOS before the prompt',
      'undetermined',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    [
      'Android before the prompt',
      'undetermined',
      { status: 'denied', granted: false, canAskAgain: true },
    ],
    ['a refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
    [
      'Android with notifications disabled',
      'denied',
      { status: 'denied', granted: true, canAskAgain: true },
    ],
    ['a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  ])('reports %s as %s', async (_name, expected, response) => {
    library.getPermissionsAsync.mockResolvedValue(response as never);
    expect(await deviceNotifier.getPermission()).toBe(expected);
  });

  it('returns "denied" for a refused prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    } as never);
    expect(await deviceNotifier.requestPermission()).toBe('denied');
  });

  it('creates the Android channel before the prompt', async () => {
    let channelCountAtPrompt;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = library.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' } as never;
    });
    await deviceNotifier.requestPermission();
    expect(channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
  });

  it('reports and clears the path of the tap that launched the app', async () => {
    const response = { notification: { request: await scheduleRequest() } };
    library.getLastNotificationResponse.mockReturnValue(response as never);
    expect(await deviceNotifier.getInitialPath()).toBe(TEXT.path);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports no path after an ordinary launch', async () => {
    library.getLastNotificationResponse.mockReturnValue(null);
    expect(await deviceNotifier.getInitialPath()).toBeNull();
  });

  it('reports the path of a tap while the app runs', async () => {
    const listener = jest.fn();
    deviceNotifier.subscribeToPaths(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall!;
    emitResponse({ notification: { request: await scheduleRequest() } } as never);
    expect(listener).toHaveBeenCalledWith(TEXT.path);
  });
});
