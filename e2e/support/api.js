import { randomUUID } from 'node:crypto';
import { signInByMail } from '../../dev/signInByMail';

export function generateEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Signs in through the mail inbox, and returns an API client for arranging and checking data. */
export async function signIn(email = generateEmail()) {
  const token = await signInByMail(process.env.PREVIEW_URL, email);

  async function sendRequest(method, path, body) {
    const response = await fetch(`${process.env.PREVIEW_URL}/api${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  return {
    email,
    token,
    get: path => sendRequest('GET', path),
    post: (path, body = {}) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

/** Returns the API client of a new company's admin, with the warehouseId of "Ana Depo". */
export async function createCompany() {
  const api = await signIn();
  await api.post('/companies', {
    name: 'Örnek Metal',
    warehouseName: 'Ana Depo',
    memberName: 'Örnek Yönetici',
  });
  const { items } = await api.get('/warehouses');
  return { ...api, warehouseId: items[0].id };
}

/** Creates HM-001, a raw material in kg, unless values differ, with optional stock. */
export async function createProduct(api, { stock, ...values } = {}) {
  const defaults = { code: 'HM-001', name: 'DKP Sac', unit: 'kg', type: 'raw' };
  const product = await api.post('/products', { ...defaults, ...values });
  if (stock) {
    await api.post('/stock/movements', {
      type: 'adjust',
      warehouseId: api.warehouseId,
      reason: 'Açılış',
      lines: [{ productId: product.id, qty: stock }],
    });
  }
  return product;
}

export async function getStockQty(api, product) {
  const { items } = await api.get(`/stock?productId=${product.id}`);
  return items[0].qty;
}
