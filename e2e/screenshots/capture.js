import { expect } from '@playwright/test';
import testLogins from '../../dev/testLogins.json';
import { signIn } from '../support/api';
import { openApp } from '../support/app';
import { auditScaledText, auditScreen } from './audit';
import { runWithFontScale } from './fontScale';
import { appendFindings } from './report';

const SMALL_VIEWPORT = { width: 360, height: 740 };
const LARGE_VIEWPORT = { width: 390, height: 844 };
const LARGE_FONT_SCALE = 1.3;
const LAYOUT_DELAY_MS = 300;
const SIGN_IN_TIMEOUT_MS = 60000;
const DATA_REQUESTS = /\/api\/(?!me$|health$|socket\.io)/;

const demoClients = new Map();

/** Opens the app as a test login of the demo company, and returns its API client. */
export async function openDemo(page, loginKey = 'admin') {
  const { email } = testLogins.find(login => login.key === loginKey);
  // Two workers that sign in at once replace each other's code.
  await expect(async () => {
    demoClients.set(email, demoClients.get(email) ?? (await signIn(email)));
  }).toPass({ timeout: SIGN_IN_TIMEOUT_MS });
  await openApp(page, demoClients.get(email));
  return demoClients.get(email);
}

/** Shows the route on top of Home. */
export async function openRoute(page, name, params) {
  await page.waitForFunction(() => window.navigationRef?.isReady());
  await page.evaluate(
    route =>
      window.navigationRef.resetRoot({
        index: 1,
        routes: [{ name: 'Home' }, route],
      }),
    { name, params },
  );
}

/** Audits the screen, and saves <name>.png in screenshots/360, 360-large-text and 390. */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (!isLoading) {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  }
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `360/${name}`);
  appendFindings(name, await auditScreen(page));
  await runWithFontScale(page, LARGE_FONT_SCALE, async () => {
    await saveScreenshot(page, `360-large-text/${name}`);
    appendFindings(name, await auditScaledText(page));
  });
  await page.setViewportSize(LARGE_VIEWPORT);
  await saveScreenshot(page, `390/${name}`);
}

async function saveScreenshot(page, relativePath) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${relativePath}.png` });
}

export async function captureRoute(page, name, route, params) {
  await openRoute(page, route, params);
  await captureScreen(page, name);
}

/** Captures a route that is not cached yet: loading, failed, loaded and offline. */
export async function captureStates(page, name, route, params) {
  const failure = { status: 500, json: { code: 'internal_error' } };
  let releaseRequests;
  const release = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(DATA_REQUESTS, request =>
    release.then(() => request.fulfill(failure)),
  );
  await openRoute(page, route, params);
  await captureScreen(page, `${name}-loading`, { isLoading: true });
  await expect(page.getByRole('progressbar')).toBeVisible();
  releaseRequests();
  await captureScreen(page, `${name}-error`);
  await page.unrouteAll({ behavior: 'wait' });

  await captureRoute(page, name, route, params);
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}
