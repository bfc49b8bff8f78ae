export function IllnessPanel(): null {
  return null;
}
