const MRZ_LINE = /^[A-Z0-9<]{30,}$/;
// TD2, TD3 and TD1.
const MRZ_LENGTHS = [72, 88, 90];

/** Returns the MRZ lines in a barcode's payload, or null. No other payload leaves the phone. */
export function extractMrzText(payload) {
  const lines = payload.split(/\s+/).filter((line) => MRZ_LINE.test(line));
  const characters = lines.join('');
  const isMrz = MRZ_LENGTHS.includes(characters.length) && characters.includes('<<');
  return isMrz ? lines.join('\n') : null;
}
