import {Suspense, type ReactElement} from 'react';
import {LoadingIndicator} from '../ui/LoadingIndicator';

/** Shows a spinner while a lazy screen loads. */
export function renderScreenLayout({children}: {children: ReactElement}) {
  return <Suspense fallback={<LoadingIndicator />}>{children}</Suspense>;
}
