import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useLastSubcontract } from '../../hooks/useSubcontracting';

/**
 * Fills a new subcontract's empty fields from the last one that sent the same
 * product, and expects back what is sent while both products share a unit.
 */
export function useSubcontractPrefill(form, { warehouses, isEnabled }) {
  const [sentProduct, sentQty, returnProduct] = useWatch({
    control: form.control,
    name: ['sentProduct', 'sentQty', 'returnProduct'],
  });
  const { data: lastOrder } = useLastSubcontract(
    isEnabled ? sentProduct?.id : undefined,
  );
  const hasSameUnit =
    Boolean(sentProduct) && sentProduct.unit === returnProduct?.unit;
  const suggestedQty = useRef(null);

  useEffect(() => {
    const values = lastOrder ? buildPrefill(lastOrder, warehouses) : {};
    for (const [name, value] of Object.entries(values)) {
      if (value && form.getValues(name) === null) {
        form.setValue(name, value, { shouldValidate: true });
      }
    }
  }, [form, lastOrder, warehouses]);

  useEffect(() => {
    const isUntouched = form.getValues('expectedQty') === suggestedQty.current;
    if (isEnabled && isUntouched) {
      suggestedQty.current =
        hasSameUnit && typeof sentQty === 'string' ? sentQty : null;
      form.setValue('expectedQty', suggestedQty.current);
    }
  }, [form, isEnabled, hasSameUnit, sentQty]);
}

function buildPrefill(order, warehouses) {
  const findActiveId = id => warehouses.find(item => item.id === id)?.id;
  return {
    account: { id: order.accountId, name: order.accountName },
    warehouseId: findActiveId(order.warehouseId),
    returnProduct: order.returnProduct,
    returnWarehouseId: findActiveId(order.returnWarehouseId),
    unitFee: order.unitFee,
  };
}
