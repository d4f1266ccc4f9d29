export const SIGNATURE_PARTS = [0, 1, 2, 3, 4, 5, 6, 7] as const;
export type SignaturePart = (typeof SIGNATURE_PARTS)[number];

// Two halves make a part of 52 bits, which a JavaScript number carries to SQLite exactly.
const HALF_BITS = 26;
const TOTAL_BITS = SIGNATURE_PARTS.length * 2 * HALF_BITS;

/**
 * A Bloom filter of every run of three characters in `foldedTexts`. Text that holds a term has
 * all of the term's bits, so a search skips most projects without reading their text.
 * The database keeps its output, so a change here needs a migration that recomputes it.
 */
export function signatureOf(foldedTexts: readonly string[]): number[] {
  const halves = new Int32Array(SIGNATURE_PARTS.length * 2);
  for (const text of foldedTexts) {
    for (let at = 2; at < text.length; at++) {
      const run =
        (text.charCodeAt(at - 2) << 16) ^ (text.charCodeAt(at - 1) << 8) ^ text.charCodeAt(at);
      const bit = (Math.imul(run, 0x9e3779b1) >>> 8) % TOTAL_BITS;
      halves[(bit / HALF_BITS) | 0]! |= 1 << (bit % HALF_BITS);
    }
  }
  return SIGNATURE_PARTS.map((part) => halves[2 * part]! * 2 ** HALF_BITS + halves[2 * part + 1]!);
}
