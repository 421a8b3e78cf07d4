export function DueHomeworkSection() {
  return null;
}
