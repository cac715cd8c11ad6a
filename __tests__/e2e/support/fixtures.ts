import { test as base, expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installPreview, QUIET_CHROMIUM, startPreviewServer } from '@/dev/browser/preview';
import { demoScript } from '@/dev/demo/script';
import { startMailCatcher } from '@/dev/server/mailCatcher';
import { startScriptedModel } from '@/dev/server/scriptedModel';
import { findChromium } from '@/server/reports/printer';
import { createOrg } from '../../support/org';
import { cameraPlaying } from './camera';
import { phoneOn } from './phone';

const CAMERA_FILE = join(tmpdir(), `waypost-camera-${process.pid}.y4m`);

const PHONE = {
  viewport: { width: 360, height: 780 },
  deviceScaleFactor: 2,
  locale: 'en-US',
  timezoneId: 'UTC',
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 51.50072, longitude: -0.12462, accuracy: 8 },
};

export const test = base.extend({
  launchOptions: [
    {
      executablePath: findChromium(process.env.CHROMIUM_PATH),
      args: [
        ...QUIET_CHROMIUM,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
      ],
    },
    { scope: 'worker' },
  ],

  server: [
    async ({}, provide) => {
      const model = await startScriptedModel(demoScript, 10);
      const mail = await startMailCatcher();
      const server = await startPreviewServer({
        ASSISTANT_BASE_URL: model.url,
        ASSISTANT_MODEL: 'scripted',
        SMTP_URL: mail.url,
      });
      await provide({ ...server, model, mail });
      for (const running of [server, model, mail]) await running.stop();
    },
    { scope: 'worker' },
  ],

  org: async ({ server }, provide) => provide(await createOrg(server)),

  camera: [
    async ({}, provide) => {
      const camera = cameraPlaying(CAMERA_FILE);
      await camera.showGreyWall();
      await provide(camera);
      await rm(CAMERA_FILE);
    },
    { auto: true },
  ],

  /** Opens the app on a new phone, and signs this person in if one is given. */
  newPhone: async ({ browser, server, org }, provide) => {
    const contexts = [];
    const crashes = [];
    await provide(async (person, { path = '/', orgId = org.id, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      context.setDefaultTimeout(20_000);
      await installPreview(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.message));
      await page.goto(server.url + path);
      const phone = phoneOn(page, orgId);
      if (person) await phone.signIn(person.email);
      return phone;
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },
});

export { expect };
