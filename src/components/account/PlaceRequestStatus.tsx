export function PlaceRequestStatus() {
  return null;
}
