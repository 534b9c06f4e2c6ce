import { createProduct } from './api';

/** Creates MM-001, a finished product that sells for 750, unless values differ. */
export function createCabinet(api, values) {
  return createProduct(api, {
    code: 'MM-001',
    name: 'Pano Kabini',
    unit: 'pcs',
    type: 'finished',
    salesPrice: '750',
    ...values,
  });
}

export function createCustomer(api, name = 'Örnek Elektrik') {
  return api.post('/accounts', { name, kind: 'customer' });
}
