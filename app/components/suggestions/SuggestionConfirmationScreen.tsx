export default function SuggestionConfirmationScreen() {
  return null;
}
