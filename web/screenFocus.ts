const HEADING_SELECTOR = 'main [role=heading]';

function isRendered(element: Element): boolean {
  return element.getClientRects().length > 0;
}

function focusHeading(): boolean {
  const heading = [
    ...document.querySelectorAll<HTMLElement>(HEADING_SELECTOR),
  ].find(isRendered);
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({preventScroll: true});
  return heading !== undefined;
}

/**
 * A navigation hides the focused control, which would send a keyboard or screen-reader user to the top of the page.
 * The returned function moves the focus to where it last was on the screen of `routeKey`, or else to its heading.
 */
export function createScreenFocusHandler(): (routeKey: string) => void {
  const focusedElementByRouteKey = new Map<string, HTMLElement>();
  let currentRouteKey: string | undefined;

  // The heading of a lazy screen appears after the navigation.
  const headingObserver = new MutationObserver(focusHeading);

  document.addEventListener('focusin', ({target}) => {
    headingObserver.disconnect();
    if (currentRouteKey && target instanceof HTMLElement) {
      focusedElementByRouteKey.set(currentRouteKey, target);
    }
  });

  return routeKey => {
    const previousRouteKey = currentRouteKey;
    currentRouteKey = routeKey;
    // A visible control, such as a tab, keeps the focus. A callout beside the new screen does not.
    const focusedElement = document.querySelector(':focus:not(.map *)');
    if (
      !previousRouteKey ||
      previousRouteKey === routeKey ||
      (focusedElement && isRendered(focusedElement))
    ) {
      return;
    }
    const lastElement = focusedElementByRouteKey.get(routeKey);
    // A text field would open the on-screen keyboard.
    if (
      lastElement &&
      isRendered(lastElement) &&
      !lastElement.matches('input, textarea')
    ) {
      lastElement.focus({preventScroll: true});
    } else if (!focusHeading()) {
      headingObserver.observe(document.body, {childList: true, subtree: true});
    }
  };
}
