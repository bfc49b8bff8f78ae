const RADIX = 36;

let sequenceNumber = 0;

/** Returns a unique id that sorts by creation order, so records of one date list newest first. */
export function createId(now: Date): string {
  sequenceNumber += 1;
  const timestamp = now.getTime().toString(RADIX).padStart(9, '0');
  const sequence = sequenceNumber.toString(RADIX).padStart(4, '0');
  return `${timestamp}${sequence}${Math.random().toString(RADIX).slice(2, 8)}`;
}
