/** Long enough for a screen reader to queue the message. */
const MESSAGE_LIFETIME_MS = 7_000;

/** Adds a live region to the page, and returns a function that speaks a message through it. */
export function createAnnouncer(): (message: string) => void {
  const liveRegion = document.createElement('div');
  liveRegion.className = 'visually-hidden';
  liveRegion.setAttribute('role', 'log');
  liveRegion.setAttribute('aria-live', 'polite');
  document.body.append(liveRegion);

  return message => {
    // A new element each time, so that a repeated message is spoken again.
    const paragraph = document.createElement('p');
    paragraph.textContent = message;
    liveRegion.append(paragraph);
    setTimeout(() => paragraph.remove(), MESSAGE_LIFETIME_MS);
  };
}
