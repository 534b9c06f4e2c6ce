/** Returns a file for chooseFile. */
export function buildCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}
