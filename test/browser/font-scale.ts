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

/** Runs in the page. react-native-web always reports 1, so this sets each `useWindowDimensions`. */
function setReportedFontScale(fontScale) {
  let updateCount = 0;

  function updateFiber(fiber) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (!hook.queue || !hook.memoizedState?.fontScale) continue;
      // Components that mount later start from this same object.
      hook.memoizedState.fontScale = fontScale;
      hook.queue.dispatch({ ...hook.memoizedState });
      updateCount += 1;
    }
    for (let child = fiber.child; child; child = child.sibling) updateFiber(child);
  }

  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer$'));
  updateFiber(root[containerKey].stateNode.current);
  if (updateCount === 0) throw new Error('No component calls useWindowDimensions.');
}

/** Scales text and reports the factor to layouts, as a phone's text size setting does. */
export async function emulateFontScale(page, fontScale) {
  await page.evaluate(setReportedFontScale, fontScale);
  await page.evaluate(scaleFonts, fontScale);
}
