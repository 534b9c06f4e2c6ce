// Collects the audit's findings from all workers, and fails the run after the last capture.
import {
  appendFileSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const REPORT_PATH = 'screenshots/findings.txt';

export function appendFindings(captureName, findings) {
  const lines = findings.map(finding => `${captureName}: ${finding}\n`);
  appendFileSync(REPORT_PATH, [...new Set(lines)].join(''));
}

/** Playwright's global setup; the returned function is its teardown. */
export default function startReport() {
  mkdirSync(path.dirname(REPORT_PATH), { recursive: true });
  writeFileSync(REPORT_PATH, '');
  return assertReportIsEmpty;
}

function assertReportIsEmpty() {
  const findingCount = readFileSync(REPORT_PATH, 'utf8').split('\n').length - 1;
  if (findingCount > 0) {
    throw new Error(`${REPORT_PATH} lists ${findingCount} findings`);
  }
}
