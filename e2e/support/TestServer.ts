import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Browser } from '@playwright/test';

import { API_URL, SERVER_ENVIRONMENT } from './environment';
import { TEST_OPERATOR } from '../../dev/testOperator';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/serverPaths';

async function runManagementCommand(...commandArguments: string[]) {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['manage.py', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
  return stdout.trim();
}

/** Changes the data of the running Django server. */
export class TestServer {
  private readonly adminPages: { close(): Promise<void> }[] = [];

  constructor(private readonly browser: Browser) {}

  /** Runs `source` in Django's shell and returns its standard output. */
  runPython(source: string) {
    return runManagementCommand('shell', '--verbosity', '0', '--command', source);
  }

  /** Returns a desktop page that is signed in to the admin as the test operator. */
  async openAdmin() {
    const page = await this.browser.newPage({
      baseURL: API_URL,
      viewport: { width: 1360, height: 900 },
      deviceScaleFactor: 1,
      hasTouch: false,
    });
    this.adminPages.push(page);
    await page.goto('/admin/');
    await page.locator('[name=username]').fill(TEST_OPERATOR.username);
    await page.locator('[name=password]').fill(TEST_OPERATOR.password);
    await page.keyboard.press('Enter');
    await page.waitForURL('/admin/');
    return page;
  }

  async restoreSeed() {
    await Promise.all(this.adminPages.map((page) => page.close()));
    await runManagementCommand('seed', '--reset');
  }
}
