import { AppState, type AppStateStatus } from 'react-native';
import * as z from 'zod';

import { API_URL } from '@/constants';

import { LIVE_TOPICS, type LiveTopic, type LiveUpdates, type TopicListener } from './LiveUpdates';

const SOCKET_URL = `${API_URL.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;

const messageSchema = z.object({ topic: z.enum(LIVE_TOPICS) });

/** Returns `null` for a malformed message and for a topic that this version does not know. */
function parseTopic(message: string): LiveTopic | null {
  try {
    return messageSchema.parse(JSON.parse(message)).topic;
  } catch {
    return null;
  }
}

/** Reconnects with jittered exponential backoff until the returned function is called. */
function openSocket(listener: TopicListener): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_BACKOFF_MS;

  function connectSocket(isReconnection: boolean): void {
    let openedAtMs = Infinity;
    socket = new WebSocket(SOCKET_URL);
    socket.onopen = () => {
      openedAtMs = Date.now();
      if (isReconnection) {
        // The server does not replay the messages sent while the socket was closed.
        LIVE_TOPICS.forEach((topic) => listener(topic));
      }
    };
    socket.onmessage = ({ data }) => {
      const topic = parseTopic(data);
      if (topic) {
        listener(topic);
      }
    };
    socket.onclose = () => {
      // A server that accepts and then closes each connection must not reset the backoff.
      if (Date.now() - openedAtMs > MAX_BACKOFF_MS) {
        backoffMs = INITIAL_BACKOFF_MS;
      }
      reconnectTimer = setTimeout(() => connectSocket(true), (backoffMs * (1 + Math.random())) / 2);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    };
  }

  connectSocket(false);
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    // On Android, `close` has no effect on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}

export const deviceLiveUpdates: LiveUpdates = {
  subscribeToTopics(listener) {
    let closeSocket: (() => void) | undefined;

    function applyAppState(appState: AppStateStatus): void {
      if (appState === 'background') {
        closeSocket?.();
        closeSocket = undefined;
      } else {
        closeSocket ??= openSocket(listener);
      }
    }

    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => {
      subscription.remove();
      closeSocket?.();
    };
  },
};
