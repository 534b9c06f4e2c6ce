/** Opens the browser's file chooser, and resolves with files in the phone's shape. */
function chooseFiles(attributes) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', ...attributes });
    input.onchange = () => resolve([...input.files].map(describeFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function describeFile(blob) {
  const { name, type, size } = blob;
  return { uri: URL.createObjectURL(blob), name, type, size, blob };
}

export const photos = {
  takePhoto: () => chooseFiles({ accept: 'image/*', capture: 'environment' }),
  choosePhotos: () => chooseFiles({ accept: 'image/*', multiple: true }),
};

export const files = {
  async pickFile() {
    const [file] = await chooseFiles({ accept: '.xlsx,.xls,.csv,.tsv,.txt' });
    return file ?? null;
  },

  appendFile: (formData, fieldName, { blob, name }) =>
    formData.append(fieldName, blob, name),

  /** A download replaces the share sheet. */
  async shareFile({ name, type, blob, base64 }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = blob
      ? URL.createObjectURL(blob)
      : `data:${type};base64,${base64}`;
    link.click();
  },
};
