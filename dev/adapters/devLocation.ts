import { FakeLocation } from './FakeLocation';

declare global {
  var fakeLocation: FakeLocation;
}

export const devLocation = new FakeLocation();

// For Playwright and the browser console: `fakeLocation.setState({ permission: 'denied' })`.
globalThis.fakeLocation = devLocation;
