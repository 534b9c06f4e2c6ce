import { TOKEN_KEY } from '../../dev/standIns/storage';

/** Opens the app, signed in as the user of api if one is given. */
export async function openApp(page, api) {
  const origin = process.env.PREVIEW_URL;
  await page.goto(`${origin}/api/health`);
  await page.evaluate(() => localStorage.clear());
  if (api) {
    await page.evaluate(
      ([key, token]) => localStorage.setItem(key, token),
      [TOKEN_KEY, api.token],
    );
  }
  await page.goto(`${origin}/phone.html`);
}

/** Taps the visible control with this accessible name: a whole string, or a pattern. */
export function tapControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Finds text on the top screen; screens under it stay mounted but hidden. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
