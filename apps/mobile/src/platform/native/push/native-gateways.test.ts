import { AppRegistry } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { createPushPayload } from '../../../../test/support/add-push-server';
import { createApnsGateway } from './apns-gateway';
import { createUnifiedPushGateway } from './unified-push-gateway';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const PAYLOAD = createPushPayload();
const REGISTER_OPTIONS = { machineId: PAYLOAD.machineId, vapidPublicKey: 'vapid-key', canPrompt: true };
const ENDPOINT_EVENT = { type: 'endpoint', endpoint: 'https://ntfy.test/up1', p256dh: 'key', auth: 'secret' };
const REGISTRATION = {
  platform: 'android',
  endpoint: 'https://ntfy.test/up1',
  keys: { p256dh: 'key', auth: 'secret' },
};

beforeEach(() => jest.clearAllMocks());

function subscribeToActions(gateway) {
  const listener = jest.fn(async () => undefined);
  gateway.onAction(listener);
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
  const pressButton = (id, body = PAYLOAD.body) =>
    handleEvent({
      type: EventType.ACTION_PRESS,
      detail: { pressAction: { id }, notification: { body, data: { payload: PAYLOAD } } },
    });
  return { listener, pressButton };
}

describe('iOS', () => {
  function createGateway() {
    const apnsModule = { requestToken: async () => 'ab12', extendBackgroundTime: jest.fn() };
    return { apnsModule, ...subscribeToActions(createApnsGateway(apnsModule)) };
  }

  test('Approve requires unlocking', () => {
    createGateway();

    const [categories] = jest.mocked(notifee.setNotificationCategories).mock.lastCall;
    const approveActions = categories.flatMap(({ actions }) => actions).filter(({ id }) => id === 'approve');
    expect(approveActions).toMatchObject([{ authenticationRequired: true }]);
  });

  test('a decision extends the background time', async () => {
    const { apnsModule, pressButton } = createGateway();

    await pressButton('deny');

    expect(apnsModule.extendBackgroundTime).toHaveBeenCalled();
  });

  test('an action reports the text that the user saw', async () => {
    const { listener, pressButton } = createGateway();

    await pressButton('approve', 'npm test');

    expect(listener).toHaveBeenCalledWith('approve', { ...PAYLOAD, body: 'npm test' });
  });
});

describe('Android', () => {
  function createGateway({ hasDistributor = true, isDeviceLocked = false } = {}) {
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
    const gateway = createUnifiedPushGateway({
      register: async () => hasDistributor,
      unregister: async () => undefined,
      isDeviceLocked: async () => isDeviceLocked,
    });
    const runTask = registerTask.mock.lastCall[1]();
    const emitEvent = (event) => runTask({ instance: PAYLOAD.machineId, ...event });
    const emitMessage = (overrides) =>
      emitEvent({ type: 'message', content: JSON.stringify({ ...PAYLOAD, ...overrides }) });
    return { gateway, emitEvent, emitMessage };
  }

  const getDisplayedNotification = () => jest.mocked(notifee.displayNotification).mock.lastCall?.[0];

  test("registering resolves with the distributor's endpoint", async () => {
    const { gateway, emitEvent } = createGateway();

    const registration = gateway.register(REGISTER_OPTIONS);
    await emitEvent(ENDPOINT_EVENT);

    expect(await registration).toEqual(REGISTRATION);
  });

  test('registering fails without a distributor', async () => {
    const { gateway } = createGateway({ hasDistributor: false });

    await expect(gateway.register(REGISTER_OPTIONS)).rejects.toMatchObject({ failure: 'no_distributor' });
  });

  test('an unrequested endpoint is reported as a change', async () => {
    const { gateway, emitEvent } = createGateway();
    const listener = jest.fn();
    gateway.onRegistrationChange(listener);

    await emitEvent(ENDPOINT_EVENT);

    expect(listener).toHaveBeenCalledWith(PAYLOAD.machineId, REGISTRATION);
  });

  test.each([
    [true, ['deny', 'approve']],
    [false, ['deny', 'open']],
  ])('with showsWholeAction %s the buttons are %j', async (showsWholeAction, expectedIds) => {
    await createGateway().emitMessage({ showsWholeAction });

    expect(getDisplayedNotification().android.actions.map(({ pressAction }) => pressAction.id)).toEqual(
      expectedIds,
    );
  });

  test('a command is shown as text, not as HTML', async () => {
    await createGateway().emitMessage({ body: 'sh <input && ls' });

    expect(getDisplayedNotification().android.style.text).toBe('sh &lt;input &amp;&amp; ls');
  });

  test("a message with another server's machineId is ignored", async () => {
    await createGateway().emitMessage({ machineId: 'rack-machine' });

    expect(getDisplayedNotification()).toBeUndefined();
  });

  test('a removal cancels the notification', async () => {
    await createGateway().emitMessage({ type: 'removal' });

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(PAYLOAD.notificationId);
  });

  test.each([
    [true, ['open']],
    [false, ['open', 'approve']],
  ])('with isDeviceLocked %s, Approve reports %j', async (isDeviceLocked, expectedActions) => {
    const { listener, pressButton } = subscribeToActions(createGateway({ isDeviceLocked }).gateway);

    await pressButton('approve');

    expect(listener.mock.calls.map(([action]) => action)).toEqual(expectedActions);
  });

  test('the notification that launched the app only opens its session', async () => {
    const initialNotification = {
      pressAction: { id: 'approve' },
      notification: { data: { payload: PAYLOAD } },
    };
    jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(initialNotification);

    const { listener } = subscribeToActions(createGateway().gateway);
    await new Promise(setImmediate);

    expect(listener.mock.calls).toEqual([['open', PAYLOAD]]);
  });
});
