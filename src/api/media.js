import { readAsDataUrl, readAsText } from '../utils/blobs';
import { parseFileName } from '../utils/fileNames';
import { ApiError, client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PHOTO_TIMEOUT_MS = 60000;
// The server builds a large export before it sends the first byte.
const DOWNLOAD_TIMEOUT_MS = 600000;

/** @returns {Promise<Schemas['Photo']>} */
export function uploadPhoto(formData) {
  return client.post('/media', formData, { timeout: PHOTO_TIMEOUT_MS });
}

/** Resolves with the photo as a data URL, since an image URL would not carry the token. */
export async function getPhotoUri(key) {
  const { blob } = await downloadFile(
    `/media/${key}`,
    undefined,
    PHOTO_TIMEOUT_MS,
  );
  return readAsDataUrl(blob);
}

/** Resolves with { name, type, blob }. */
export async function downloadFile(
  path,
  params,
  timeout = DOWNLOAD_TIMEOUT_MS,
) {
  // The client cannot read an error body that arrives as a blob, so every status resolves.
  const { blob, headers, status } = await client.get(path, {
    params,
    responseType: 'blob',
    timeout,
    validateStatus: () => true,
    transformResponse: (body, responseHeaders, responseStatus) => ({
      blob: body,
      headers: responseHeaders,
      status: responseStatus,
    }),
  });
  if (status >= 400) {
    throw new ApiError({ ...(await readErrorBody(blob, path)), status });
  }
  return {
    name: parseFileName(headers.get('content-disposition')) ?? 'dosya',
    type: headers.get('content-type')?.split(';')[0],
    blob,
  };
}

async function readErrorBody(blob, path) {
  try {
    return JSON.parse(await readAsText(blob));
  } catch {
    const message = `GET ${path} failed without a JSON body`;
    return { code: 'internal_error', message };
  }
}
