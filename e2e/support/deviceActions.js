/** Actions on a page that stands for one phone. */

function isAppFile(url) {
  return !url.pathname.startsWith('/api/');
}

async function fulfillFromPreview(route) {
  await route.fulfill({response: await route.fetch()});
}

export async function signIn(page, {email, password}) {
  await page.getByLabel('Email', {exact: true}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', {name}).click();
}

/** Blocks or restores the browser's network. The app's own files stay available, as they do on a phone. */
export async function setOffline(page, isOffline) {
  const context = page.context();
  if (isOffline) {
    await context.route(isAppFile, fulfillFromPreview);
  }
  await context.setOffline(isOffline);
}

export async function restartApp(page) {
  await page.reload();
}

/** Sends the app to the background, or brings it back. react-native-web derives AppState from the page's visibility. */
export async function setInBackground(page, isInBackground) {
  await page.evaluate(
    (visibilityState) => {
      Object.defineProperty(document, 'visibilityState', {value: visibilityState, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isInBackground ? 'hidden' : 'visible',
  );
}

/** Types date (YYYY-MM-DD), time (HH:mm) or both into the open picker, and confirms it. */
export async function confirmDateTime(page, {date, time}) {
  if (date) {
    await page.getByLabel('Picker date').fill(date);
  }
  if (time) {
    await page.getByLabel('Picker time').fill(time);
  }
  await page.getByRole('button', {name: 'Confirm', exact: true}).click();
}
