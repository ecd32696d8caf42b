export default function MySuggestionsScreen() {
  return null;
}
