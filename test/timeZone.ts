import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`; only the original changes the time zone. */
const nodeEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Sets the device's time zone for each test of the enclosing `describe` block. */
export function setUpDeviceTimeZone(timeZone: string) {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  beforeEach(() => {
    nodeEnvironment.TZ = timeZone;
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  afterEach(() => {
    nodeEnvironment.TZ = originalTimeZone;
  });
}
