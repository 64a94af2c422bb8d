import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { TestServer } from './TestServer';

export const TEST_EMAIL = 'tester@example.com';

/** Opens More > Account as a guest. */
export async function openAccount(app: AppDriver) {
  await app.openTab('more');
  await app.getButton(app.t('account.signIn')).click();
}

/** Starts on Account, and returns the popup that shows the stand-in identity provider. */
export async function openProviderPage(app: AppDriver) {
  const [popup] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.getButton(app.t('account.continueWith', { provider: 'Test Login' })).click(),
  ]);
  return popup;
}

/** Starts and ends on Account. */
export async function signIn(app: AppDriver, email = TEST_EMAIL) {
  const popup = await openProviderPage(app);
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: 'Sign in' }).click();
  await expect(app.getText(email)).toBeVisible();
}

/** Creates the account of `email`, with a backup as another phone would have uploaded it. */
export async function createCloudBackup(
  server: TestServer,
  email: string,
  { carrierCount, invoiceCount }: { carrierCount: number; invoiceCount: number },
) {
  await server.runPython(`
from accounts.tests.factories import AppAccountFactory
from backups.services import save_backup
from backups.tests.factories import build_carrier, build_upload

user = AppAccountFactory(username="${email}", email="${email}")
user.socialaccount_set.create(provider="fake", uid=user.email)
carriers = [build_carrier(index) for index in range(${carrierCount})]
upload = build_upload(invoice_count=${invoiceCount}, carriers=carriers)
save_backup(user=user, base_revision=0, document=upload["document"])
`);
}
