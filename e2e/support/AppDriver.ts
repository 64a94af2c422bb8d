import { expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { API_URL } from './environment';
import type { Language } from '../../src/domain/language';
import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';
import { resources } from '../../src/i18n/resources';

/** The user actions that tests share, in any interface language. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    const i18n = createInstance();
    void i18n.init({
      resources,
      lng: language,
      fallbackLng: 'en',
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds a pressable row by a part of its text. */
  getRow(text: string) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(text, { exact: true }) });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Finds text on the focused screen; the other screens stay mounted, but hidden. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** Opens a fresh installation and confirms the language. */
  async completeFirstRun() {
    await this.page.goto('/');
    await this.page.getByRole('radio', { name: LANGUAGE_NAMES[this.language].nativeName }).click();
    await this.getButton(this.t('common.continue')).click();
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async restartApp() {
    await this.page.goto('/');
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async openTab(tab: 'invoices' | 'deals' | 'news' | 'map' | 'more') {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`), exact: true }).click();
  }

  async openMoreScreen(
    row: 'favorites' | 'helpLines' | 'language' | 'notifications' | 'privacy' | 'about',
  ) {
    await this.openTab('more');
    await this.getRow(this.t(`more.${row}`)).click();
  }

  async goBack() {
    await this.getButton(this.t('common.back')).click();
  }

  /** Starts and ends on Invoices home. */
  async addCarrier(label: string, code: string) {
    await this.getButton(this.t('carriers.add')).first().click();
    await this.getField(this.t('carriers.form.label')).fill(label);
    await this.getField(this.t('carriers.form.code')).fill(code);
    await this.getButton(this.t('common.save')).click();
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** Fails every API request. Unlike the browser's offline mode, the app can still restart. */
  async disconnectServer() {
    await this.page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));
  }

  async reconnectServer() {
    await this.page.unroute(`${API_URL}/**`);
  }
}
