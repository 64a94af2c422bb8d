import type { LiveTopic, LiveUpdates, TopicListener } from '@/adapters/liveUpdates/LiveUpdates';

/** `periods` changes on draw day, when the most apps are open. */
export const MAX_JITTER_MS: Record<LiveTopic, number> = {
  periods: 10_000,
  deals: 4_000,
  news: 4_000,
};

/**
 * Calls `listener` after a random delay, so that a broadcast does not make all phones refetch at
 * once. Broadcasts of the same topic during that delay are coalesced.
 */
export function subscribeWithJitter(liveUpdates: LiveUpdates, listener: TopicListener): () => void {
  const timersByTopic = new Map<LiveTopic, ReturnType<typeof setTimeout>>();

  const unsubscribe = liveUpdates.subscribeToTopics((topic) => {
    if (timersByTopic.has(topic)) {
      return;
    }
    const timer = setTimeout(() => {
      timersByTopic.delete(topic);
      listener(topic);
    }, Math.random() * MAX_JITTER_MS[topic]);
    timersByTopic.set(topic, timer);
  });

  return () => {
    unsubscribe();
    timersByTopic.forEach((timer) => clearTimeout(timer));
  };
}
