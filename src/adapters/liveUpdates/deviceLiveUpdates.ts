import { AppState, type AppStateStatus } from 'react-native';
import * as z from 'zod';

import { API_URL } from '@/constants';

import { LIVE_TOPICS, type LiveTopic, type LiveUpdates, type TopicListener } from './LiveUpdates';

const SOCKET_URL = `${API_URL.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;

/** A connection that the server closes sooner counts as a failed attempt. */
const STABLE_CONNECTION_MS = 3_000;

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
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_BACKOFF_MS;

  function handleStableConnection(isReconnection: boolean): void {
    backoffMs = INITIAL_BACKOFF_MS;
    if (isReconnection) {
      // The server does not replay the messages sent while the socket was closed.
      LIVE_TOPICS.forEach((topic) => listener(topic));
    }
  }

  function connectSocket(isReconnection: boolean): void {
    socket = new WebSocket(SOCKET_URL);
    socket.onopen = () => {
      timer = setTimeout(() => handleStableConnection(isReconnection), STABLE_CONNECTION_MS);
    };
    socket.onmessage = ({ data }) => {
      const topic = parseTopic(data);
      if (topic) {
        listener(topic);
      }
    };
    socket.onclose = () => {
      clearTimeout(timer);
      timer = setTimeout(() => connectSocket(true), (backoffMs * (1 + Math.random())) / 2);
      backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
    };
  }

  connectSocket(false);
  return () => {
    clearTimeout(timer);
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
