export function HouseAdSlot() {
  return null;
}
