export function SuggestionSync() {
  return null;
}
