export default function AddResourceScreen() {
  return null;
}
