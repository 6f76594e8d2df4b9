import { expect, type Page } from '@playwright/test';
import { createSeededStorage, type Seed } from '@upbow/shared/test';

import { writeBrowserStorage } from '../../scripts/chromium';

/** A Wednesday. */
const NOW = '2026-03-11T10:00:00+01:00';

interface LaunchOptions {
  now?: string;
  path?: string;
  seed?: Seed;
  /** Raw stored values, written over the seeded ones. */
  values?: Record<string, string>;
}

/** Drives the app through what a player sees: roles, labels and text. */
export class AppPage {
  constructor(readonly page: Page) {}

  async launchFresh() {
    await this.page.clock.install({ time: NOW });
    await this.page.goto('/');
  }

  async launch({ now = NOW, path = '/', seed, values = {} }: LaunchOptions = {}) {
    const storage = await createSeededStorage(now, seed);
    await writeBrowserStorage(this.page, new Map([...storage.values, ...Object.entries(values)]));
    await this.page.clock.install({ time: now });
    await this.page.goto(path);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getAreaTile(name: string) {
    return this.getButton(new RegExp(`^${name}, .*(Start timer|Open session)$`));
  }

  getStat(label: string) {
    return this.page.getByRole('group', { name: `${label}:` });
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async pressInDialog(name: string | RegExp) {
    await this.page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
  }

  async startTimer(areaName = 'Scales') {
    await this.getAreaTile(areaName).click();
    await expect(this.getButton('Pause')).toBeVisible();
  }

  async waitForServiceWorker() {
    await expect
      .poll(() => this.page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
  }

  async expectStreak(text: string) {
    await expect(this.getStat('Current streak').getByText(text, { exact: true })).toBeVisible();
  }
}
