import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { expectText, pressControl } from '../../../jest/userActions';
import { validateForm } from '../../utils/forms';
import { Button } from '../Button';
import { WarehouseField } from '../pickers/WarehouseField';
import { ProductLines } from './ProductLines';
import { StepperField } from './StepperField';

const SHEET = {
  id: 'product-1',
  code: 'HM-001',
  name: 'Sac',
  unit: 'kg',
  type: 'raw',
  totalQty: '0',
};

function renderForm(lines) {
  const onSubmit = jest.fn();
  function Form() {
    const form = useForm({
      defaultValues: { warehouseId: 'warehouse-1', lines },
    });
    return (
      <>
        <WarehouseField
          control={form.control}
          warehouses={[
            { id: 'warehouse-1', name: 'Ana Depo' },
            { id: 'warehouse-2', name: 'Boyahane' },
          ]}
        />
        <ProductLines
          control={form.control}
          createLine={product => ({ product, qty: '1' })}
          renderFields={path => (
            <StepperField
              control={form.control}
              name={`${path}.qty`}
              label="Miktar"
              isRequired
            />
          )}
        />
        <Button label="Kaydet" onPress={() => validateForm(form, onSubmit)} />
      </>
    );
  }
  renderScreen(Form);
  return onSubmit;
}

test('an ambiguous quantity takes the reading that the user taps', async () => {
  const onSubmit = renderForm([{ product: SHEET, qty: null }]);
  await userEvent.type(screen.getByLabelText('Miktar'), '1.250');
  await pressControl('1,25');
  await pressControl('Kaydet');

  expect(onSubmit.mock.calls[0][0].lines[0].qty).toBe('1.25');
});

test('a quantity with four decimals is refused, not rounded', async () => {
  renderForm([{ product: SHEET, qty: null }]);
  await userEvent.type(screen.getByLabelText('Miktar'), '0,1234');
  await pressControl('Kaydet');

  await expectText(/en fazla 3 basamak/);
});

test('a picked product becomes a line', async () => {
  server.onGet('/lookups/products').reply(200, buildPage([SHEET]));
  const onSubmit = renderForm([]);
  await pressControl('Ürün ekle');
  await pressControl(/Sac/);
  await pressControl('Kaydet');

  expect(onSubmit.mock.calls[0][0].lines).toEqual([
    { product: SHEET, qty: '1' },
  ]);
});

test('a form without lines asks for a product', async () => {
  renderForm([]);
  await pressControl('Kaydet');

  await expectText('En az bir ürün ekleyin');
});

test('the warehouse dropdown sets the chosen id', async () => {
  const onSubmit = renderForm([{ product: SHEET, qty: '1' }]);
  await pressControl('Depo: Ana Depo');
  await pressControl('Boyahane');
  await pressControl('Kaydet');

  expect(onSubmit.mock.calls[0][0].warehouseId).toBe('warehouse-2');
});
