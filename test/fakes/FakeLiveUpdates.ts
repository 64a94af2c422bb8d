import type { LiveTopic, LiveUpdates, TopicListener } from '@/adapters/liveUpdates/LiveUpdates';

export class FakeLiveUpdates implements LiveUpdates {
  private readonly listeners = new Set<TopicListener>();

  subscribeToTopics(listener: TopicListener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  broadcastTopic(topic: LiveTopic) {
    this.listeners.forEach((listener) => listener(topic));
  }
}
