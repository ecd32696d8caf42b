export function MapPane(_props: {focusedResourceId?: string}) {
  return null;
}
