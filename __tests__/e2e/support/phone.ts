import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '@/dev/server/standInSignIn';

/** The app in one browser context, driven as a person would. */
export function phoneOn(page, org) {
  const named = (name) => ({ name, exact: typeof name === 'string' });
  const phone = {
    page,
    button: (name) => page.getByRole('button', named(name)),
    field: (name) => page.getByRole('textbox', named(name)),
    heading: (name) => page.getByRole('heading', named(name)),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: (name) => phone.button(name).click(),
    back: () => phone.tap('Back'),
    choose: (name) => page.getByRole('radio', named(name)).click(),
    tick: (name) => page.getByRole('checkbox', named(name)).click(),
    openTab: (name) => page.getByRole('tab', named(name)).click(),
    openApp: (name = 'Pump stations') => phone.tap(new RegExp(`^${name}`)),
    confirm: (name) => page.getByRole('dialog').getByRole('button', named(name)).click(),

    async enterPassword(email, password = TEST_PASSWORD) {
      await phone.field('Organization').fill(org);
      const [hostedPage] = await Promise.all([page.waitForEvent('popup'), phone.tap('Sign in')]);
      await hostedPage.getByLabel('Email').fill(email);
      await hostedPage.getByLabel('Password').fill(password);
      await hostedPage.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
      return hostedPage;
    },

    async signIn(email) {
      await phone.enterPassword(email);
      await expect(phone.button('Synced')).toBeVisible();
    },

    async goOffline() {
      // Chromium can undo this if it lands just as the sign-in popup closes.
      await expect(async () => {
        await page.context().setOffline(false);
        await page.context().setOffline(true);
        expect(await page.evaluate(() => navigator.onLine)).toBe(false);
      }).toPass();
    },
    goOnline: () => page.context().setOffline(false),
    restart: () => page.reload(),

    async fillInspection(asset, condition = 'Good') {
      await phone.field('Pump').fill(asset);
      await phone.tap('Today');
      await phone.choose(condition);
    },

    async submitInspection(asset, condition) {
      await phone.tap('New: Pump inspection');
      await phone.fillInspection(asset, condition);
      await phone.tap('Submit');
      await expect(phone.button(new RegExp(`^${asset}`)).first()).toBeVisible();
    },

    /** Drags across a drawing surface, between points given as shares of its width and height. */
    async draw(name, ...points) {
      const surface = page.getByRole('img', { name });
      await surface.hover();
      const { x, y, width, height } = await surface.boundingBox();
      for (const [index, [across, down]] of points.entries()) {
        await page.mouse.move(x + across * width, y + down * height, { steps: 8 });
        if (index === 0) await page.mouse.down();
      }
      await page.mouse.up();
    },
  };
  return phone;
}
