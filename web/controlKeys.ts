const SPACE_ACTIVATED_SELECTOR =
  '[role=checkbox], [role=option], [role=radio], [role=switch], [role=tab]';
const GROUP_SELECTOR = '[role=radiogroup], [role=tablist], [role=toolbar]';
const GROUP_ITEM_SELECTOR = '[role=radio], [role=tab], button:not([hidden])';

const INDEX_STEP_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function findGroupNeighbor(
  item: HTMLElement,
  indexStep: number,
): HTMLElement | undefined {
  const group = item.closest(GROUP_SELECTOR);
  const items = [
    ...(group?.querySelectorAll<HTMLElement>(GROUP_ITEM_SELECTOR) ?? []),
  ];
  const index = items.indexOf(item);
  return index === -1
    ? undefined
    : items.at((index + indexStep) % items.length);
}

/** Adds the keys that ARIA roles imply and react-native-web omits: Space activates, and arrows move within a group. */
export function handleControlKey(event: KeyboardEvent): void {
  const {key, target} = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.metaKey) {
    return;
  }
  if (key === ' ' && target.matches(SPACE_ACTIVATED_SELECTOR)) {
    event.preventDefault();
    if (!event.repeat) {
      target.click();
    }
  }
  const indexStep = INDEX_STEP_BY_KEY[key];
  const neighbor = indexStep && findGroupNeighbor(target, indexStep);
  if (neighbor) {
    event.preventDefault();
    neighbor.focus();
  }
}
