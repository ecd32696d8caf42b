export function ResourceDetailScreen() {
  return null;
}
