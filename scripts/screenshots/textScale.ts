import type { Page } from 'playwright-core';

/**
 * Runs `task` with all text enlarged, as by a phone's text size setting, which a browser lacks.
 * Icons and SVG labels keep their size, as they do on a phone.
 */
export async function runWithTextScale(
  page: Page,
  textScale: number,
  task: () => Promise<void>,
): Promise<void> {
  // An animation overrides an element's style, and can be cancelled without a trace.
  const overrides = await page.evaluateHandle(
    (scale) =>
      [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')]
        .filter((element) => !/ionicons/i.test(getComputedStyle(element).fontFamily))
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return {
            element,
            fontSize: `calc(${fontSize} * ${scale})`,
            lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
          };
        })
        .map(({ element, ...style }) => element.animate(style, { fill: 'forwards' })),
    textScale,
  );
  await task();
  await overrides.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
}
