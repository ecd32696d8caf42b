import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import iconFontUrl from 'virtual:icon-font';
import {handleControlKey} from './controlKeys';
import './fonts.css';
import './global.css';

/** Renders `content` into `#root`, with the fonts, focus ring and keyboard handling that the app's components need. */
export function renderPage(content: ReactElement): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The document has no element with id "root"');
  }
  document.fonts.add(
    new FontFace('Ionicons', `url(${iconFontUrl})`, {display: 'block'}),
  );
  document.addEventListener('keydown', handleControlKey);
  // Off by default in a browser, where inactive tab screens then stay in the tab order.
  enableScreens();
  createRoot(container).render(content);
}
