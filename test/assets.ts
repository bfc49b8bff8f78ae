import { readFileSync } from 'node:fs';

export function readAssetText(name) {
  return readFileSync(require.resolve(`../assets/geography/${name}.generated.txt`), 'utf8');
}
