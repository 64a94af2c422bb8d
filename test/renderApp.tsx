import { render } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestApp, type TestApp } from './createTestApp';
import { flushUpdates } from './userActions';

/** Renders the whole app and waits for its first screen. */
export async function renderApp(testApp?: TestApp) {
  const app = testApp ?? (await createTestApp());
  render(<App adapters={app.adapters} />);
  // The first flush mounts the navigator, the second its screen, the third that screen's data.
  await flushUpdates();
  await flushUpdates();
  await flushUpdates();
  return app;
}
