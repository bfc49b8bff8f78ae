import type { Settings } from '../../domain/schemas';
import { useWrite } from '../common';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const write = useWrite();
  return (changes) => void write((writer) => writer.updateSettings(changes));
}
