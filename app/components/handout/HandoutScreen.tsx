export default function HandoutScreen() {
  return null;
}
