// Accessibility and layout checks of the open screen. Each finding is one line of text.
import AxeBuilder from '@axe-core/playwright';
import { sizes } from '../../src/theme';

const REPORTED_IMPACTS = ['serious', 'critical'];
// Scrolling by keyboard does not apply to a phone.
const DISABLED_RULES = ['scrollable-region-focusable'];
// A translation key, an interpolation, a snake_case enum value or a JavaScript value.
const RAW_TEXT =
  /(?<![\w@./-])[a-z]{3,}(\.(?!(?:csv|xlsx|pdf|png|com)\b)[a-z]\w+)+(?![\w@.-])|\{\{|\b[a-z]+_[a-z_]+\b|\b(undefined|null|NaN|Invalid Date)\b|\[object /;

export async function auditScreen(page) {
  const elements = await page.evaluate(measureElements);
  return [
    ...(await findAxeViolations(page)),
    ...describeMatches(elements, 'small touch target', isSmallTarget),
    ...describeMatches(elements, 'control without a name', isUnnamedControl),
    ...describeMatches(
      elements,
      'control without a role',
      isControlWithoutRole,
    ),
    ...describeMatches(elements, 'raw text', hasRawText),
    ...describeMatches(elements, 'horizontal overflow', isOverflowing),
    ...(await describeBrokenWords(page, 'broken word')),
  ];
}

export async function auditScaledText(page) {
  const elements = await page.evaluate(measureElements);
  return [
    ...describeMatches(elements, 'overflow of scaled text', isOverflowing),
    ...(await describeBrokenWords(page, 'broken word in scaled text')),
  ];
}

async function describeBrokenWords(page, problem) {
  const words = await page.evaluate(listBrokenWords);
  return words.map(word => `${problem}: "${word}"`);
}

/** Runs in the page: returns the words and numbers that span two lines, except e-mail addresses. */
function listBrokenWords() {
  function isBroken(node, { 0: word, index }) {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
  }

  return [...document.querySelectorAll('#root :is([dir], span)')]
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === node.TEXT_NODE)
    .flatMap(node =>
      [...node.data.matchAll(/[^\s–-]+/g)].filter(match =>
        isBroken(node, match),
      ),
    )
    .map(([word]) => word)
    .filter(word => !word.includes('@'));
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], preload: false })
    .disableRules(DISABLED_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(violation => REPORTED_IMPACTS.includes(violation.impact))
    .map(({ id, nodes: [node] }) => {
      const html = node.html.replace(/ (class|style)="[^"]*"/g, '');
      return `axe ${id}: ${html} ${node.failureSummary}`.replace(/\s+/g, ' ');
    });
}

function describeMatches(elements, problem, predicate) {
  return elements
    .filter(predicate)
    .map(
      ({ name, width, height }) =>
        `${problem}: "${name.slice(0, 60)}" (${width}×${height})`,
    );
}

function isSmallTarget({ isControl, width, height }) {
  return isControl && Math.min(width, height) < sizes.touchTarget;
}

function isUnnamedControl({ isControl, name }) {
  return isControl && !name;
}

function isControlWithoutRole({ isControl, hasRole }) {
  return isControl && !hasRole;
}

function hasRawText({ name }) {
  return RAW_TEXT.test(name);
}

function isOverflowing({ overflowWidth }) {
  return overflowWidth > 1;
}

/** Runs in the page: returns the visible texts and controls of the top screen or sheet. */
function measureElements() {
  const controlSelector = 'button, input, textarea, [tabindex="0"]';

  /** Returns how far element extends past the window, or past a parent that draws or clips. */
  function getOverflowWidth(element) {
    const { left, right } = element.getBoundingClientRect();
    let overflowWidth = 0;
    for (let box = element.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.overflowX === 'auto' || style.textOverflow === 'ellipsis') {
        break;
      }
      if (style.overflowX === 'hidden' || style.borderRightWidth !== '0px') {
        const bounds = box.getBoundingClientRect();
        overflowWidth = Math.max(
          overflowWidth,
          right - bounds.right,
          bounds.left - left,
        );
      }
    }
    return overflowWidth;
  }

  return [...document.querySelectorAll('#root *')]
    .filter(element => element.matches(`${controlSelector}, [dir]`))
    .filter(element => element.checkVisibility())
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .map(element => ({
      isControl: element.matches(controlSelector),
      hasRole: element.matches('button, input, textarea, [role]'),
      name: (element.ariaLabel ?? element.innerText)
        .replace(/\s+/g, ' ')
        .trim(),
      width: element.offsetWidth,
      height: element.offsetHeight,
      overflowWidth: getOverflowWidth(element),
    }));
}
