export function MonthSpendCard(): null {
  return null;
}
