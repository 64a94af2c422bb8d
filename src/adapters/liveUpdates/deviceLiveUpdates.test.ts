import { changeAppState } from '@test/appState';

import { deviceLiveUpdates } from './deviceLiveUpdates';

const originalWebSocket = globalThis.WebSocket;
let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  readonly close = jest.fn(() => this.onclose?.());

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function subscribeToTopics() {
  const listener = jest.fn();
  return { listener, unsubscribe: deviceLiveUpdates.subscribeToTopics(listener) };
}

/** Drops the latest connection and returns the delay until the next one is attempted. */
function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  sockets.at(-1)?.onclose?.();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  Object.assign(globalThis, { WebSocket: originalWebSocket });
});

it('connects to /live on the API host', () => {
  subscribeToTopics();

  expect(sockets.map(({ url }) => url)).toEqual(['ws://localhost:8000/live']);
});

it('reports the topic of a message', () => {
  const { listener } = subscribeToTopics();

  sockets[0]?.onopen?.();
  sockets[0]?.onmessage?.({ data: '{"topic": "deals"}' });

  expect(listener.mock.calls).toEqual([['deals']]);
});

it.each(['{"topic": "weather"}', '<html>', 'null'])('ignores the message %p', (data) => {
  const { listener } = subscribeToTopics();

  sockets[0]?.onmessage?.({ data });

  expect(listener).not.toHaveBeenCalled();
});

it('doubles the reconnection delay up to a limit', () => {
  subscribeToTopics();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it.each([
  [0, 2_000],
  [120_000, 1_000],
])('after a connection of %i ms, reconnects in %i ms', (uptimeMs, expectedDelayMs) => {
  subscribeToTopics();
  measureReconnectDelayMs();

  sockets[1]?.onopen?.();
  jest.advanceTimersByTime(uptimeMs);

  expect(measureReconnectDelayMs()).toBe(expectedDelayMs);
});

it('reports every topic after a reconnection', () => {
  const { listener } = subscribeToTopics();
  measureReconnectDelayMs();

  sockets[1]?.onopen?.();
  jest.runOnlyPendingTimers();

  expect(listener.mock.calls).toEqual([['periods'], ['deals'], ['news']]);
});

it('reports nothing when the server closes a reconnection at once', () => {
  const { listener } = subscribeToTopics();
  measureReconnectDelayMs();

  sockets[1]?.onopen?.();
  sockets[1]?.onclose?.();
  jest.runOnlyPendingTimers();

  expect(listener).not.toHaveBeenCalled();
});

it('stays disconnected in the background', () => {
  subscribeToTopics();

  changeAppState('background');
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
  expect(sockets[0]?.close).toHaveBeenCalled();
});

it('connects again in the foreground', () => {
  subscribeToTopics();

  changeAppState('background');
  changeAppState('active');

  expect(sockets).toHaveLength(2);
});

it('cancels a pending reconnection on unsubscribe', () => {
  const { unsubscribe } = subscribeToTopics();
  sockets[0]?.onclose?.();

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
