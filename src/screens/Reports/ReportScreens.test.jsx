import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { expectText, pressControl } from '../../../jest/userActions';
import { buildChartBuckets } from './chartBuckets';
import { RankedTable } from './RankedTable';
import { ReportRecordsScreen } from './ReportRecordsScreen';
import { ReportsScreen } from './ReportsScreen';

const RANGE = { from: '2027-01-04', to: '2027-01-10' };

function buildOutput(unit, qty) {
  return {
    unit,
    qty,
    scrapQty: '0',
    scrapRate: '0',
    scrapCost: null,
    unknownCostCount: 0,
  };
}

function renderReport(subject, totals) {
  server
    .onGet(`/reports/${subject}`)
    .reply(200, { items: [], totals, groupCount: 0 });
  renderScreen(ReportsScreen, { params: { subject, range: RANGE } });
}

test('production shows one unit at a time', async () => {
  renderReport('production', [
    buildOutput('m', '320'),
    buildOutput('pcs', '1284'),
  ]);
  await screen.findByText('1.284 adet');
  await pressControl('Birim: adet');
  await pressControl('Birim: m', 'radio');

  await expectText('320 m');
});

test('a range without data shows the empty state', async () => {
  renderReport('purchasing', []);

  await expectText('Gösterilecek kayıt yok');
});

test('an unknown margin is not shown as zero', async () => {
  renderReport('sales', [
    { amount: '500.00', margin: null, marginRate: null, unknownCostCount: 1 },
  ]);

  await expectText('Bilinmiyor');
});

describe('the share chart', () => {
  function renderRanking(
    amounts,
    { groupCount = amounts.length, total = '0' } = {},
  ) {
    const items = amounts.map((amount, index) => ({
      key: `account-${index}`,
      name: `Firma ${index}`,
      amount,
    }));
    server
      .onGet('/reports/purchasing')
      .reply(200, { items, totals: [{ amount: total }], groupCount });
    const params = { subject: 'purchasing', groupBy: 'supplier', ...RANGE };
    renderScreen(() => <RankedTable params={params} />);
  }

  async function listShares() {
    await screen.findAllByText('Firma 0');
    return screen.queryAllByText(/^%/).map(text => text.props.children);
  }

  test('joins the groups after the fourth', async () => {
    renderRanking(['40', '20', '15', '10', '9', '6']);

    expect(await listShares()).toEqual(['%40', '%20', '%15', '%10', '%15']);
  });

  test('counts the groups that the ranking leaves out', async () => {
    renderRanking(['40', '20'], { groupCount: 3, total: '80' });

    expect(await listShares()).toEqual(['%50', '%25', '%25']);
  });

  test('is left out when a group is negative', async () => {
    renderRanking(['40', '20', '-5']);

    expect(await listShares()).toEqual([]);
  });
});

test('a record is no link for a member without its module', async () => {
  const record = {
    refType: 'purchase',
    refId: 'purchase-1',
    no: 'SA-2027-0001',
    title: 'Örnek Sac',
    date: RANGE.to,
    amount: '10.00',
  };
  server.onGet('/reports/records').reply(200, buildPage([record]));
  renderScreen(ReportRecordsScreen, {
    params: { title: 'DKP Sac', query: { subject: 'purchasing', ...RANGE } },
    member: { isAdmin: false, modules: ['reports'] },
  });

  await screen.findByText('Örnek Sac');
  expect(screen.queryByRole('button', { name: /Örnek Sac/ })).toBeNull();
});

test.each([
  ['2027-01-04', '2027-01-04', 1],
  ['2027-01-04', '2027-01-10', 7],
  ['2027-01-04', '2027-03-28', 12],
  ['2026-01-01', '2026-12-31', 12],
])('the chart from %s to %s has %i bars', (from, to, expectedCount) => {
  expect(buildChartBuckets({ from, to }, [], 'qty').buckets).toHaveLength(
    expectedCount,
  );
});

test("a month's bar sums its days", () => {
  const days = [
    { key: '2026-02-01', qty: '0.1' },
    { key: '2026-02-28', qty: '0.2' },
  ];

  const { buckets } = buildChartBuckets(
    { from: '2026-01-01', to: '2026-12-31' },
    days,
    'qty',
  );

  expect([buckets[1].label, buckets[1].value.toFixed()]).toEqual([
    'Şub',
    '0.3',
  ]);
});
