export function LatestNoticesSection() {
  return null;
}
