import {test as baseTest, expect} from '@playwright/test';
import {ApiAccount} from '../../dev/demo/api/ApiAccount';
import {ApiLab} from '../../dev/demo/api/ApiLab';
import {ApiPractice} from '../../dev/demo/api/ApiPractice';
import {signIn} from './deviceActions';

export {expect};

/** Chromium logs each 4xx response and each request made offline; tests cause both on purpose. */
const EXPECTED_CONSOLE_ERROR = /^Failed to load resource|^WebSocket connection to/;

export function getApiUrl() {
  return `${process.env.PREVIEW_URL}/api`;
}

function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text())) {
      errors.push(message.text());
    }
  });
}

async function closeContext(context) {
  await context.unrouteAll({behavior: 'ignoreErrors'});
  await context.close();
}

export const test = baseTest.extend({
  /** Creates further users and clinics through the API. */
  api: async ({}, use) => {
    await use({
      registerUser: (login) => ApiAccount.register(getApiUrl(), login),
      createPractice: (options) => ApiPractice.create(getApiUrl(), options),
      createLab: (options) => ApiLab.create(getApiUrl(), options),
    });
  },

  /** A new practice with an admin and a clinician. */
  practice: async ({api}, use) => {
    await use(await api.createPractice());
  },

  /** A new lab with an admin and a technician, linked to `practice`. */
  lab: async ({api, practice}, use) => {
    const lab = await api.createLab();
    await practice.linkLab(lab);
    await use(lab);
  },

  /**
   * openDevice(account, options) opens the app with its own storage, and signs in when account is given. `query` is
   * added to the page's URL; other options are Playwright's context options. A console error fails the test.
   */
  openDevice: async ({browser}, use) => {
    const contexts = [];
    const errors = [];

    await use(async (account, {query = {}, waitForHome = true, ...contextOptions} = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        permissions: ['clipboard-read', 'clipboard-write'],
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectErrors(page, errors);
      // A notification banner would cover the header and repeat its order's number.
      await page.goto(`/app.html?${new URLSearchParams({banners: 'off', ...query})}`);
      if (account) {
        await signIn(page, account);
      }
      if (account && waitForHome) {
        await page.getByRole('tab', {name: 'Orders'}).waitFor();
      }
      return page;
    });

    await Promise.all(contexts.map(closeContext));
    expect(errors, 'console errors').toEqual([]);
  },
});
