import { readdirSync, readFileSync } from 'node:fs';

const KEY_PATTERN = /['`]([a-z]\w*\.[\w.]*(?:\$\{[^}]*\}[\w.]*)*)['`]/g;
const PLACEHOLDER_PATTERN = /\$\{[^}]*\}/g;

// The forms in which the server writes the code of an error or of a field's error.
const ERROR_CODE_PATTERNS = [
  /(?:Authentication|Conflict|Forbidden|InvalidInput|NotFound|TooLarge|Unavailable)Error\(\s*"(\w+)"/g,
  /(?:ValidationError\(\s*|error=|"(?:invalid|null|required)": )f?"([a-z_]+): /g,
  /\bcode = "(\w+)" if .* else "(\w+)"/g,
  /check_unchanged\(.*"(\w+)"\)/g,
];
const IMPORT_ISSUE_PATTERNS = [
  /(?:CellError\(\s*|error_code=)"(\w+)"/g,
  /add_(?:error|warning)\(\s*[\w.]+,\s*[\w."]+,\s*"(\w+)"/g,
];

function readFiles(directory, namePattern) {
  return readdirSync(directory, { recursive: true })
    .filter(name => namePattern.test(name))
    .map(name => readFileSync(`${directory}/${name}`, 'utf8'));
}

function listKeys(resources) {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? name
      : listKeys(value).map(key => `${name}.${key}`),
  );
}

function listCaptures(source, patterns) {
  return patterns.flatMap(pattern =>
    [...source.matchAll(pattern)].flatMap(match => match.slice(1)),
  );
}

/** In a reference such as `units.${unit}`, each placeholder matches one part of a key. */
function toKeyPattern(reference) {
  const source = reference
    .replace(PLACEHOLDER_PATTERN, '\\w+')
    .replaceAll('.', '\\.');
  return new RegExp(`^${source}$`);
}

const appSource = readFiles('src', /(?<!\.test)\.jsx?$/).join('\n');
const serverSource = readFiles('server/tezgah', /\.py$/).join('\n');
const keys = readFiles('src/i18n/tr', /\.json$/).flatMap(text =>
  listKeys(JSON.parse(text)),
);
const namespaces = new Set(keys.map(key => key.split('.')[0]));
const keyPatterns = listCaptures(appSource, [KEY_PATTERN])
  .filter(reference => namespaces.has(reference.split('.')[0]))
  .map(toKeyPattern);

test('no two files define the same key', () => {
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every key that the app names has a text', () => {
  expect(
    keyPatterns.filter(pattern => !keys.some(key => pattern.test(key))),
  ).toEqual([]);
});

test('every text is used', () => {
  expect(
    keys.filter(key => !keyPatterns.some(pattern => pattern.test(key))),
  ).toEqual([]);
});

test.each([
  ['errors', ERROR_CODE_PATTERNS],
  ['imports.issues', IMPORT_ISSUE_PATTERNS],
])('every code of the server has a text under %s', (prefix, patterns) => {
  const codes = listCaptures(serverSource, patterns);

  expect(codes).not.toEqual([]);
  expect(codes.filter(code => !keys.includes(`${prefix}.${code}`))).toEqual([]);
});

test('every error text has a code that the server or the app raises', () => {
  const source = serverSource + appSource;
  // A code's last word may be a placeholder, as in f"entry_not_{status}".
  const isRaised = code =>
    new RegExp(`(['"]|errors\\.)${code}['":]`).test(source) ||
    source.includes(`f"${code.replace(/[a-z]+$/, '{')}`);
  const codes = keys
    .filter(key => key.startsWith('errors.'))
    .map(key => key.split('.')[1]);

  expect(codes.filter(code => !isRaised(code))).toEqual([]);
});
