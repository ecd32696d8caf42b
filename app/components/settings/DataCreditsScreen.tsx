export default function DataCreditsScreen() {
  return null;
}
