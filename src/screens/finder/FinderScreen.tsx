export default function FinderScreen() {
  return null;
}
