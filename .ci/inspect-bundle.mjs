// Reports a release bundle's size and largest parts, and fails if it must not ship.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 4_000_000;
const REPORTED_PART_COUNT = 8;
const DEVELOPMENT_SOURCE = /^(dev|e2e|jest)\/|\.test\.jsx?$/;

const bundlePath = process.argv[2];
const bundle = readFileSync(bundlePath, 'utf8');
const sources = JSON.parse(
  readFileSync(`${bundlePath}.map`, 'utf8'),
).sources.map(source => path.relative('.', source));

/** Returns the package of a source path, or its top directory in this project. */
function getPartName(source) {
  const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source);
  return packageName?.[1] ?? source.split('/')[0];
}

/** Metro writes the modules last, each starting a line with __d(, in the order of sources. */
function measureParts() {
  const modules = bundle.split(/^(?=__d\()/m).slice(1);
  const moduleSources = sources.slice(-modules.length);
  const sizes = new Map();
  modules.forEach((code, index) => {
    const name = getPartName(moduleSources[index]);
    sizes.set(name, (sizes.get(name) ?? 0) + Buffer.byteLength(code));
  });
  return [...sizes].sort(([, first], [, second]) => second - first);
}

function formatSize(byteCount) {
  return `${Math.round(byteCount / 1000)} kB`;
}

const byteCount = Buffer.byteLength(bundle);
console.log(`${path.basename(bundlePath)}: ${formatSize(byteCount)}`);
for (const [name, size] of measureParts().slice(0, REPORTED_PART_COUNT)) {
  console.log(`${formatSize(size).padStart(10)}  ${name}`);
}

assert(sources.includes('App.jsx'), 'the source map does not list App.jsx');
assert.deepEqual(
  sources.filter(source => DEVELOPMENT_SOURCE.test(source)),
  [],
  'the bundle contains development files',
);
assert(
  bundle.includes(process.env.TEZGAH_API_URL),
  'the bundle does not contain the value of TEZGAH_API_URL',
);
assert(
  byteCount < MAX_BUNDLE_BYTES,
  `the bundle has ${byteCount} bytes, expected fewer than ${MAX_BUNDLE_BYTES}`,
);
