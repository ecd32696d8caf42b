export default function SuggestEditScreen() {
  return null;
}
