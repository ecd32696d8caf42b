import {expect, type Locator, type Page} from '@playwright/test';
import type {Resource} from '../../../app/common/resource';

const MAX_TAB_PRESSES = 40;

/** The steps that several tests share. Each works in the narrow and in the wide layout. */
export class WebsitePage {
  /** The URLs that the page handed to another site or app. */
  readonly externalUrls: string[] = [];

  constructor(readonly page: Page) {}

  get searchField() {
    return this.page.getByRole('searchbox');
  }

  get markers() {
    return this.page.getByRole('toolbar').getByRole('button');
  }

  get list() {
    return this.page.getByRole('region', {name: 'Nearby sites'});
  }

  get rows() {
    return this.list.getByRole('button', {name: /\d\.\d mi\b/});
  }

  get mapCanvas() {
    return this.page.getByRole('region', {name: /^Map\./});
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  getVisibleText(text: string) {
    return this.page.getByRole('main').getByText(text).filter({visible: true});
  }

  getMarker({name}: Resource) {
    return this.markers.and(this.getButton(name));
  }

  getCallout({name}: Resource) {
    return this.page.getByLabel(`${name}, `).filter({visible: true});
  }

  async interceptExternalUrls() {
    await this.page.exposeFunction('open', (url: string) => {
      this.externalUrls.push(url);
    });
  }

  async waitForBasemap() {
    await expect(this.mapCanvas).toHaveAttribute('aria-busy', 'false', {
      timeout: 60_000,
    });
  }

  async waitForServiceWorker() {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated',
    );
  }

  async openMap() {
    await this.page.goto('/');
    await expect(this.markers.first()).toBeVisible();
  }

  /** The wide layout always shows the list. */
  async showList() {
    const toggle = this.getButton(/^List/);
    await expect(this.list.or(toggle)).toBeVisible();
    if (await toggle.isVisible()) {
      await toggle.click();
    }
  }

  async searchFor(text: string) {
    await this.searchField.fill(text);
    await this.searchField.press('Enter');
  }

  async selectTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  async openResource({id, name}: Resource) {
    await this.page.goto(`/site/${id}`);
    await expect(this.getHeading(name)).toBeVisible();
  }

  async saveResource(resource: Resource) {
    await this.openResource(resource);
    await this.getButton('Save').click();
    await expect(this.getButton(/^Saved\. Remove/)).toBeVisible();
  }

  async openEditForm(resource: Resource) {
    await this.openResource(resource);
    await this.getButton('Suggest an Edit').click();
    await expect(this.getButton('Send suggestion')).toBeVisible();
  }

  async submitNote() {
    await this.page
      .getByRole('textbox', {name: 'Note (optional)'})
      .fill('The door is now on Elm St.');
    await this.getButton('Send suggestion').click();
    await expect(this.page).toHaveURL(/confirmation$/);
  }

  /** Presses Tab until `target` has the focus. */
  async tabTo(target: Locator) {
    await expect(target).toBeVisible();
    const focusedTarget = target.and(this.page.locator(':focus'));
    for (
      let count = 0;
      count < MAX_TAB_PRESSES && !(await focusedTarget.count());
      count++
    ) {
      await this.page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
}
