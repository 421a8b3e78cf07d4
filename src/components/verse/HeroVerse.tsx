export function HeroVerse() {
  return null;
}
