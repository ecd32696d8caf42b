import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import type {Handout} from '../../app/common/handout';
import {fontFamilies} from '../../app/styles/tokens';
import {HandoutSheet} from './HandoutSheet';
import './handout.css';

const root = createRoot(
  document.body.appendChild(document.createElement('div')),
);

/** Mobile browsers fire `afterprint` while their preview still reads the page, so the sheet stays until the next input. */
function removeSheetOnNextInput(): void {
  const controller = new AbortController();
  function removeSheet() {
    controller.abort();
    root.render(null);
  }
  for (const eventType of ['keydown', 'pointerdown', 'popstate']) {
    window.addEventListener(eventType, removeSheet, {
      capture: true,
      signal: controller.signal,
    });
  }
}

/** Opens the print dialog. The print style sheet shows `handout` in place of the app. */
export async function printHandout(handout: Handout): Promise<void> {
  await Promise.allSettled(
    [fontFamilies.regular, fontFamilies.bold].map(family =>
      document.fonts.load(`1em ${family}`),
    ),
  );
  flushSync(() => root.render(<HandoutSheet handout={handout} />));
  window.print();
  removeSheetOnNextInput();
}
