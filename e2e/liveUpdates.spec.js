import { getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { createMember } from './support/members';

const WAREHOUSE_MODULES = ['warehouses', 'personnel'];

/** Opens the warehouse list as a new member, and waits until it is cached. */
async function openWarehouses(page, api) {
  const member = await createMember(api, { modules: WAREHOUSE_MODULES });
  await openApp(page, member);
  await tapControl(page, 'Depolar');
  await expect.poll(() => readStorage(page)).toContain('Ana Depo');
  return member;
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("another member's change reaches the open screen", async ({
  page,
  api,
}) => {
  await openWarehouses(page, api);
  await api.post('/warehouses', { name: 'Boyahane' });

  await expect(getText(page, 'Boyahane')).toBeVisible();
});

test('a member who loses a module loses its screen and its cache', async ({
  page,
  api,
}) => {
  const member = await openWarehouses(page, api);
  await api.patch(`/members/${member.memberId}`, { modules: ['personnel'] });

  await expect(getText(page, 'Personel')).toBeVisible();
  await expect(getText(page, 'Depolar')).toBeHidden();
  await expect.poll(() => readStorage(page)).not.toContain('Ana Depo');
});

test('a deactivated member loses the company and its cache', async ({
  page,
  api,
}) => {
  const member = await openWarehouses(page, api);
  await api.patch(`/members/${member.memberId}`, { active: false });

  await expect(getText(page, 'Firmaya erişiminiz kapatıldı')).toBeVisible();
  await expect(getText(page, 'Firmanızı kurun')).toBeVisible();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(/Ana Depo|Örnek Metal/);
});

test('cached reads survive a restart without the server', async ({
  page,
  api,
}) => {
  await openWarehouses(page, api);
  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await tapControl(page, 'Depolar');

  await expect(getText(page, 'Ana Depo')).toBeVisible();
  await expect(getText(page, /^Bağlantı yok · Son güncelleme/)).toBeVisible();
});
