export function OfficeDashboard() {
  return null;
}
