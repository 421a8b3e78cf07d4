export function QuizzesSection() {
  return null;
}
