import {test as baseTest, expect, type Page} from '@playwright/test';

/** Drives the preview by role and label, as a user of the phone would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  get phone() {
    return this.page.locator('#phone');
  }

  /** `stored` maps entity names, such as `settings`, to their data at launch. */
  async open({scenario = 'default', stored = {}} = {}) {
    await this.page.addInitScript(entities => {
      for (const [name, data] of Object.entries(entities)) {
        localStorage[`candela.${name}`] ??= JSON.stringify({version: 1, data});
      }
    }, stored);
    await this.page.goto(`/?scenario=${scenario}`);
    await this.getControl('tab', 'Light').waitFor();
    await this.page.evaluate(() => document.fonts.ready);
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.phone.getByRole(role, {name, exact: true});
  }

  pressButton(name: string | RegExp) {
    return this.getControl('button', name).click();
  }

  selectOption(name: string | RegExp) {
    return this.getControl('radio', name).click();
  }

  openTab(name: string) {
    return this.getControl('tab', name).click();
  }

  /** Drags horizontally between two fractions of the element's width. */
  async dragAcross(locator, fromFraction: number, toFraction: number) {
    await locator.scrollIntoViewIfNeeded();
    const {x, y, width, height} = await locator.boundingBox();
    await this.page.mouse.move(x + width * fromFraction, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * toFraction, y + height / 2, {
      steps: 12,
    });
    await this.page.mouse.up();
  }
}

/** Every test also fails on a console error or a request beyond the dev server. */
export const test = baseTest.extend<{app: AppDriver}>({
  app: async ({page, baseURL}, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('request', request => {
      if (!request.url().startsWith(baseURL)) {
        errors.push(`External request to ${request.url()}`);
      }
    });

    await runTest(new AppDriver(page));

    expect(errors).toEqual([]);
  },
});

export {expect};
