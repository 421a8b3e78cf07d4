export function AbsencesSection() {
  return null;
}
