import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../jest/renderScreen';
import { buildOrder } from '../../jest/fixtures/sales';
import { PURCHASE } from '../../jest/fixtures/supplyOrders';
import { OrderFormScreen } from './Orders/OrderFormScreen';
import { PurchaseFormScreen } from './Purchasing/PurchaseFormScreen';
import { PurchaseReceiveScreen } from './Purchasing/PurchaseReceiveScreen';

const LINE_COUNT = 50;
const mockRenderedCardIds = new Set();

// Each line is a Card. The Profiler reports a render of anything inside it.
jest.mock('../components/Card', () => {
  const { Profiler, useId } = require('react');
  const cardModule = jest.requireActual('../components/Card');
  function ProfiledCard(props) {
    return (
      <Profiler id={useId()} onRender={id => mockRenderedCardIds.add(id)}>
        <cardModule.Card {...props} />
      </Profiler>
    );
  }
  return { ...cardModule, Card: ProfiledCard };
});

function repeatFirstLine(document) {
  const [line] = document.lines;
  const lines = Array.from({ length: LINE_COUNT }, (_, index) => ({
    ...line,
    id: `line-${index}`,
  }));
  return { ...document, lines };
}

beforeEach(() => {
  server.onGet(/^\/purchases/).reply(200, repeatFirstLine(PURCHASE));
  server.onGet(/^\/orders/).reply(200, repeatFirstLine(buildOrder()));
  server
    .onGet('/lookups/warehouses')
    .reply(200, buildPage([{ id: 'warehouse-1', name: 'Ana Depo' }]));
});

test.each([
  ['purchase form', 'its totals', PurchaseFormScreen, 'Miktar', 2],
  ['order form', 'its totals', OrderFormScreen, 'Miktar', 2],
  [
    'goods receipt',
    'no other card',
    PurchaseReceiveScreen,
    'Gelen: DKP Sac',
    1,
  ],
])(
  'typing in a 50-line %s renders that line and %s',
  async (formName, otherCards, component, label, expectedCardCount) => {
    renderScreen(component, { params: { id: 'document-1' } });
    const fields = await screen.findAllByLabelText(label);
    mockRenderedCardIds.clear();
    // useWatch matches by prefix, so a watch of "lines.1" would see this change too.
    await act(async () => fireEvent.changeText(fields[10], '55'));

    expect(mockRenderedCardIds.size).toBe(expectedCardCount);
  },
);
