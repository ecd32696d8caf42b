import type {PropsWithChildren} from 'react';

export function SearchProvider({children}: PropsWithChildren) {
  return children;
}
