/** Runs in the page. */
function scaleFonts(fontScale) {
  const scaledElements = new WeakSet();

  // react-native-web keeps `maxFontSizeMultiplier` out of the DOM, so it is read from React's tree.
  // Text without it, such as an icon, does not scale.
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return 1;
  }

  function scaleNewElements() {
    for (const element of document.querySelectorAll('[dir], span, input, textarea')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const multiplier = getMultiplier(element);
      if (multiplier === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      element.dataset.fontScale = multiplier;
    }
  }

  scaleNewElements();
  if (!document.querySelector('[data-font-scale]'))
    throw new Error('No element has maxFontSizeMultiplier.');
  new MutationObserver(scaleNewElements).observe(document.body, { subtree: true, childList: true });
}

/**
 * Multiplies font sizes and line heights as a phone's text size setting does.
 * `useWindowDimensions().fontScale` stays 1, since react-native-web has it as a constant.
 */
export const emulateFontScale = (page, fontScale) => page.evaluate(scaleFonts, fontScale);
