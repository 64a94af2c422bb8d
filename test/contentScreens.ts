import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { TestApp } from './createTestApp';
import { renderApp } from './renderApp';
import { flushUpdates } from './userActions';

/** The tab navigator updates its state from a 32 ms timer after each tab change. */
const TAB_TRANSITION_MS = 60;

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
  await flushUpdates();
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
  await flushUpdates();
}

export async function pressRow(text: string) {
  fireEvent.press(await screen.findByText(text));
  await flushUpdates();
}

export async function pullToRefresh() {
  await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh'));
}

export async function renderTab(app: TestApp, tabName: 'Deals' | 'News' | 'More') {
  await renderApp(app);
  await openTab(tabName);
}

/** Unmounts the app once the query cache has been written to SQLite. */
export async function closeAppAfterCaching({ adapters: { sqlite } }: TestApp) {
  const selectCacheKey = sqlite.nativeDatabase.prepare(
    "SELECT key FROM key_values WHERE key LIKE 'tanstack-query%'",
  );
  await waitFor(() => expect(selectCacheKey.get()).toBeDefined());
  screen.unmount();
}
