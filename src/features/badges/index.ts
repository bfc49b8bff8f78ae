export function BadgesCard(): null {
  return null;
}
