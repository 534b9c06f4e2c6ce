import { addDaysToDate, getToday } from '../../src/utils/dates';
import { openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
} from './capture';

function buildRange(dayCount) {
  return { from: addDaysToDate(getToday(), 1 - dayCount), to: getToday() };
}

test('reports', async ({ page }) => {
  await openDemo(page);
  await captureStates(page, 'reports-production', 'Reports');
  await tapControl(page, 'Fire nedeni', 'radio');
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'reports-scrap');
  for (const [subject, dayCount] of [
    ['production', 1],
    ['production', 365],
    ['purchasing', 30],
    ['machines', 90],
    ['stock', 7],
    ['sales', 90],
  ]) {
    await captureRoute(page, `reports-${subject}-${dayCount}-days`, 'Reports', {
      subject,
      range: buildRange(dayCount),
    });
  }
  await tapControl(page, 'Ürüne göre', 'radio');
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'reports-margin');
  await tapControl(page, /Elektrik Panosu/);
  await captureScreen(page, 'reports-records');
});

test('a report without data', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'reports-empty', 'Reports');
});
