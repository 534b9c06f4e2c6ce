const MAX_FILE_NAME_LENGTH = 100;

/** Replaces what a file system or a file URL would read as syntax, and keeps the extension. */
export function sanitizeFileName(name) {
  return name
    .replace(/[\\/:*?"<>|#%\s-]+/g, '-')
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/^[.-]+/, '');
}

/** Returns the file name in a Content-Disposition header, or undefined. */
export function parseFileName(contentDisposition = '') {
  const encodedName = /filename\*=UTF-8''([^;]+)/i.exec(contentDisposition);
  return encodedName
    ? decodeURIComponent(encodedName[1])
    : /filename="?([^";]+)/i.exec(contentDisposition)?.[1];
}
