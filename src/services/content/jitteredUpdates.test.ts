import { FakeLiveUpdates } from '@test/fakes/FakeLiveUpdates';

import { MAX_JITTER_MS, subscribeWithJitter } from './jitteredUpdates';

function subscribeToFake() {
  const liveUpdates = new FakeLiveUpdates();
  const listener = jest.fn();
  return { liveUpdates, listener, unsubscribe: subscribeWithJitter(liveUpdates, listener) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('delays a broadcast by a random fraction of the maximum jitter', () => {
  const { liveUpdates, listener } = subscribeToFake();
  const broadcastAtMs = Date.now();
  listener.mockImplementation(() => Date.now() - broadcastAtMs);
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.25);

  liveUpdates.broadcastTopic('periods');
  jest.runAllTimers();

  expect(listener).toHaveReturnedWith(MAX_JITTER_MS.periods / 4);
});

it('coalesces a burst into one call per topic', () => {
  const { liveUpdates, listener } = subscribeToFake();

  liveUpdates.broadcastTopic('deals');
  liveUpdates.broadcastTopic('news');
  liveUpdates.broadcastTopic('deals');
  jest.runAllTimers();

  expect(listener.mock.calls.flat().sort()).toEqual(['deals', 'news']);
});

it('cancels pending calls on unsubscribe', () => {
  const { liveUpdates, listener, unsubscribe } = subscribeToFake();
  liveUpdates.broadcastTopic('deals');

  unsubscribe();
  jest.runAllTimers();

  expect(listener).not.toHaveBeenCalled();
});
