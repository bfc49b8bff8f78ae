export function WeightPanel(): null {
  return null;
}
