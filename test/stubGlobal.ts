/** Node defines some browser globals, such as `navigator`, with a getter only. */
export function stubGlobal(name, value) {
  Object.defineProperty(globalThis, name, { value, configurable: true });
}
