import { screen, userEvent } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { expectText } from '../../../jest/userActions';
import { AccountDetailScreen } from './AccountDetailScreen';
import { AccountFormScreen } from './AccountFormScreen';
import { AccountListScreen } from './AccountListScreen';
import { PaymentDetailScreen } from './PaymentDetailScreen';
import { PaymentFormScreen } from './PaymentFormScreen';

const SUPPLIER = {
  id: 'account-1',
  name: 'Örnek Sac',
  kind: 'supplier',
  balance: '-9687.58',
  debitTotal: '20000.00',
  creditTotal: '29687.58',
};

beforeEach(() => {
  server.onGet('/accounts/account-1').reply(200, SUPPLIER);
});

function renderDetail() {
  server
    .onGet('/accounts/account-1/ledger')
    .reply(200, { ...buildPage([]), broughtForward: '-9687.58' });
  renderScreen(AccountDetailScreen, { params: { id: SUPPLIER.id } });
}

test('the list shows total receivables apart from payables', async () => {
  server.onGet('/accounts').reply(200, buildPage([SUPPLIER]));
  server
    .onGet('/account-totals')
    .reply(200, { receivableTotal: '57000.00', payableTotal: '9687.58' });
  renderScreen(AccountListScreen);

  await expectText('₺57.000,00');
});

test('the ledger ends with the brought-forward balance', async () => {
  renderDetail();

  await expectText('Devir');
  expect(screen.getByText('9.687,58 (A)')).toBeOnTheScreen();
});

test('an account with a credit balance offers money out first', async () => {
  renderDetail();

  expect(
    await screen.findByRole('button', { name: 'Ödeme gir' }),
  ).toBeOnTheScreen();
});

test('a tax number with a bad checksum shows a warning', async () => {
  server.onGet('/tax-number-check').reply(200, { isValid: false });
  server
    .onGet(`/accounts/${SUPPLIER.id}`)
    .reply(200, { ...SUPPLIER, taxNo: '123' });
  renderScreen(AccountFormScreen, { params: { id: SUPPLIER.id } });

  await expectText('Numara hatalı görünüyor');
});

test('a payment shows the new balance before it is saved', async () => {
  renderScreen(PaymentFormScreen, {
    params: { accountId: SUPPLIER.id, type: 'money_out' },
  });
  await userEvent.paste(await screen.findByLabelText('Tutar'), '687,58');

  expect(screen.getByText('₺9.000,00 (A)')).toBeOnTheScreen();
});

test('a reversed payment cannot be reversed again', async () => {
  server.onGet('/payments/payment-1').reply(200, {
    id: 'payment-1',
    type: 'money_out',
    account: SUPPLIER,
    amount: '500.00',
    date: '2027-01-04',
    createdAt: '2027-01-04T09:00:00Z',
    reversalReason: 'Yanlış tutar',
  });
  renderScreen(PaymentDetailScreen, { params: { id: 'payment-1' } });

  await screen.findByText('Yanlış tutar');
  expect(screen.queryByRole('button', { name: 'Ters kayıt yap' })).toBeNull();
});
