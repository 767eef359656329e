export default function SavedEstimatesScreen() {
  return null;
}
