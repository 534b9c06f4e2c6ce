/** Returns the route name and params of the form that confirms a suggestion's requirements. */
export function getSuggestionForm(requirements) {
  const [first] = requirements;
  if (first.method === 'work_order') {
    const { product, suggestedQty: qty, orderLineId } = first;
    return ['WorkOrderForm', { product, qty, orderLineId }];
  }
  if (first.method === 'subcontract') {
    const suggestion = {
      ...first.lastSubcontract,
      sentQty: first.sentQty,
      returnProduct: first.product,
      expectedQty: first.suggestedQty,
    };
    return ['SubcontractForm', { suggestion }];
  }
  const suggestion = {
    ...first.lastPurchase,
    lines: requirements.map(buildPurchaseLine),
  };
  return ['PurchaseForm', { suggestion }];
}

export function buildPurchaseLine({ product, suggestedQty, lastPurchase }) {
  return {
    product,
    qty: suggestedQty,
    unitPrice: lastPurchase?.unitPrice ?? null,
  };
}
