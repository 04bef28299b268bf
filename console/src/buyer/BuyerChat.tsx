export function BuyerChat(): null {
  return null;
}
