import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestApp, type TestApp } from './createTestApp';

/** Renders the whole app and waits for its first screen. */
export async function renderApp(testApp?: TestApp) {
  const app = testApp ?? (await createTestApp());
  render(<App adapters={app.adapters} />);
  await waitFor(() => expect(screen.getAllByRole('button')).not.toHaveLength(0));
  return app;
}
