import type {BasemapProps} from './MapFrame';
export function WebBasemap({children}: BasemapProps) {
  return children;
}
