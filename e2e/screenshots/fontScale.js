/**
 * Runs action while all text is enlarged as by the phone's font size setting.
 * The preview ignores maxFontSizeMultiplier, so text that a phone caps grows too.
 */
export async function runWithFontScale(page, fontScale, action) {
  const animations = await page.evaluateHandle(scaleText, fontScale);
  await action();
  await animations.evaluate(list =>
    list.forEach(animation => animation.cancel()),
  );
}

/** Runs in the page. An animation overrides a style without changing React's DOM. */
function scaleText(fontScale) {
  const scaleLength = length =>
    length === 'normal' ? length : `${parseFloat(length) * fontScale}px`;
  return [
    ...document.querySelectorAll(
      '#root :is([dir], [dir] > span, input, textarea)',
    ),
  ]
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [
        element,
        {
          fontSize: scaleLength(fontSize),
          lineHeight: scaleLength(lineHeight),
        },
      ];
    })
    .map(([element, style]) => element.animate(style, { fill: 'forwards' }));
}
