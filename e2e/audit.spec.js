// The screenshot audit passes on a screen without defects, so these pages prove that it can fail.
import { expect, test } from '@playwright/test';
import { auditScreen } from './screenshots/audit';

const TARGET_STYLE = 'style="width: 48px; height: 48px"';

for (const [finding, html] of [
  ['axe color-contrast', '<p style="color: #ddd">Stok</p>'],
  ['small touch target', '<button>Sil</button>'],
  ['control without a name', `<button ${TARGET_STYLE}></button>`],
  ['control without a role', `<div tabindex="0" ${TARGET_STYLE}>Sil</div>`],
  ['raw text', '<p dir="auto">stock.emptyTitle</p>'],
  [
    'horizontal overflow',
    '<div style="overflow: hidden"><p dir="auto" style="width: 900px">Stok</p></div>',
  ],
]) {
  test(`the audit reports ${finding}`, async ({ page }) => {
    await page.setContent(`<div id="root">${html}</div>`);

    expect(await auditScreen(page)).toContainEqual(
      expect.stringContaining(finding),
    );
  });
}
