export default function EditDraftScreen() {
  return null;
}
