import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Product']>} */
export function createProduct(values, config) {
  return client.post('/products', values, config);
}

/** @returns {Promise<Schemas['ProductPage']>} */
export function listProducts(params) {
  return client.get('/products', { params });
}

/** @returns {Promise<Schemas['CategoryList']>} */
export function listCategories() {
  return client.get('/product-categories');
}

/** @returns {Promise<Schemas['ProductDetail']>} */
export function getProduct(id) {
  return client.get(`/products/${id}`);
}

/** @returns {Promise<Schemas['ProductOverview']>} */
export function getProductOverview(id) {
  return client.get(`/products/${id}/overview`);
}

/** @returns {Promise<Schemas['Product']>} */
export function updateProduct(id, values) {
  return client.patch(`/products/${id}`, values);
}

export function deleteProduct(id) {
  return client.delete(`/products/${id}`);
}

/** @returns {Promise<Schemas['Recipe']>} */
export function getRecipe(productId) {
  return client.get(`/products/${productId}/recipe`);
}

/** @returns {Promise<Schemas['Recipe']>} */
export function replaceRecipe(productId, values) {
  return client.put(`/products/${productId}/recipe`, values);
}
