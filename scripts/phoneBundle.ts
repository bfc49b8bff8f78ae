export const MAX_BYTECODE_BYTES = 7_000_000;

/** Source map paths are relative to the project root, with or without a leading slash. */
const PREVIEW_ONLY_SOURCE =
  /^\/?(dev|test|benchmarks)\/|node_modules\/(react-dom|react-native-web|maplibre-gl)\//;

export interface PhoneBundle {
  bytecodeBytes: number;
  sources: string[];
  sourcesContent: (string | null)[];
}

/** Returns the npm package of a source, or its first two directories in the project. */
function getSourceOwner(source: string): string {
  const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
  return packageName ?? source.split('/').filter(Boolean).slice(0, 2).join('/');
}

/** Returns source lengths by owner, largest first. Bytecode cannot be attributed to its sources. */
export function rankSourceOwners({
  sources,
  sourcesContent,
}: PhoneBundle): [owner: string, length: number][] {
  const lengths = new Map<string, number>();
  sources.forEach((source, index) => {
    const owner = getSourceOwner(source);
    lengths.set(owner, (lengths.get(owner) ?? 0) + (sourcesContent[index]?.length ?? 0));
  });
  return [...lengths].sort(([, first], [, second]) => second - first);
}

export function listBundleViolations({ bytecodeBytes, sources }: PhoneBundle): string[] {
  const violations = sources
    .filter((source) => PREVIEW_ONLY_SOURCE.test(source))
    .map((source) => `${source} must not be in a phone bundle.`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`The bytecode has ${bytecodeBytes} bytes, and the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  return violations;
}
