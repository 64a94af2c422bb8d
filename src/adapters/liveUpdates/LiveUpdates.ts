export const LIVE_TOPICS = ['periods', 'deals', 'news'] as const;

export type LiveTopic = (typeof LIVE_TOPICS)[number];

export type TopicListener = (topic: LiveTopic) => void;

export interface LiveUpdates {
  /**
   * Calls `listener` with each topic that may have changed on the server while the app is in the
   * foreground. Returns the unsubscribe function.
   */
  subscribeToTopics(listener: TopicListener): () => void;
}
