const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

/** react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so the app's limits are repeated here. */
const MAX_SCALE_BY_SELECTOR = {
  '[style*=Ionicons], .map-marker *': 1,
  '[role=tab] *': 1.4,
};

function getScale(element: HTMLElement, scale: number): number {
  const limits = Object.entries(MAX_SCALE_BY_SELECTOR)
    .filter(([selector]) => element.matches(selector))
    .map(([, maxScale]) => maxScale);
  return Math.min(scale, ...limits);
}

/** Multiplies the font size and line height of every text element by `scale`, as the phone's text size setting does. */
export function simulateTextSize(scale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();

  function scaleNewElements() {
    // All are measured first, because a nested element inherits the size of its parent.
    const measurements = [
      ...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {element, fontSize, lineHeight};
      });
    for (const {element, fontSize, lineHeight} of measurements) {
      const elementScale = getScale(element, scale);
      element.style.fontSize = `calc(${fontSize} * ${elementScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${elementScale})`;
      scaledElements.add(element);
    }
  }

  new MutationObserver(scaleNewElements).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
