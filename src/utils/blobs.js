function readBlob(blob, methodName) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader[methodName](blob);
  });
}

export function readAsDataUrl(blob) {
  return readBlob(blob, 'readAsDataURL');
}

export function readAsText(blob) {
  return readBlob(blob, 'readAsText');
}
