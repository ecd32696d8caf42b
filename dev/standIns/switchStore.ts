import {parseSwitches, type Switches} from '../switches';

const listeners = new Set<() => void>();
let switches = parseSwitches(window.location.search);

// The switch panel and the screenshot runner change a switch by posting `{switches}` to this window.
window.addEventListener(
  'message',
  ({origin, data}: MessageEvent<{switches?: Partial<Switches>}>) => {
    if (origin === window.location.origin && data.switches) {
      switches = {...switches, ...data.switches};
      listeners.forEach(listener => listener());
    }
  },
);

export function getSwitches(): Switches {
  return switches;
}

export function subscribeToSwitches(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
