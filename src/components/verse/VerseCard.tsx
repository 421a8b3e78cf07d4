export function VerseCard() {
  return null;
}
