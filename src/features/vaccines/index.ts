export function VaccinesPanel(): null {
  return null;
}
export function VaccinesCard(): null {
  return null;
}
export { useVaccineResponseHandler } from './useVaccineResponseHandler';
