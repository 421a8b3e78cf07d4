export function createFakeSockets() {
  return {};
}
