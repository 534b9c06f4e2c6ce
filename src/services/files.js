import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { readAsDataUrl } from '../utils/blobs';
import { sanitizeFileName } from '../utils/fileNames';
import { DeviceError } from './DeviceError';

const TSV_TYPE = Platform.select({
  android: 'text/tab-separated-values',
  ios: 'public.tab-separated-values-text',
});
// Android's file managers label a CSV file as any of these types but the first.
const SPREADSHEET_TYPES = [
  types.xlsx,
  types.xls,
  types.csv,
  types.plainText,
  TSV_TYPE,
];

export const files = {
  /** Resolves with a spreadsheet as { uri, name, type, size }, or null if the user cancels. */
  async pickFile() {
    try {
      const [document] = await pick({ type: SPREADSHEET_TYPES });
      return await copyToCache(document);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  /** Adds a picked file or photo to a multipart body. */
  appendFile(formData, fieldName, { uri, name, type }) {
    formData.append(fieldName, { uri, name, type });
  },

  /** Opens the share sheet for { name, type } with its content as blob or base64. */
  async shareFile({ name, type, blob, base64 }) {
    const content = base64 ?? (await readAsDataUrl(blob)).split(',')[1];
    const path = `${await resetShareDirectory()}/${name}`;
    await BlobUtil.fs.writeFile(path, content, 'base64');
    const url = `file://${encodeURI(path)}`;
    await Share.open({ url, type, failOnCancel: false });
  },
};

// A picked URI may be temporary, and an import sends its file more than once.
async function copyToCache({ uri, name, type, size }) {
  const fileName = sanitizeFileName(name ?? 'dosya');
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new DeviceError('file_unavailable', copy.copyError);
  }
  return {
    uri: copy.localUri,
    name: fileName,
    type: type ?? 'application/octet-stream',
    size,
  };
}

// The receiving app reads a file after the share sheet closes, so it is removed only by the next share.
async function resetShareDirectory() {
  const directory = `${BlobUtil.fs.dirs.CacheDir}/shared`;
  if (await BlobUtil.fs.exists(directory)) {
    await BlobUtil.fs.unlink(directory);
  }
  await BlobUtil.fs.mkdir(directory);
  return directory;
}
