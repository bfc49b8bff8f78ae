export function MedicationsPanel(): null {
  return null;
}
