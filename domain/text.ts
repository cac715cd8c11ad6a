const encoder = new TextEncoder();
const NUL_OR_SURROGATE = /\0|[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Drops what PostgreSQL cannot store: NUL, and half of a surrogate pair. */
export function cleanText(text: string): string {
  return text.replace(NUL_OR_SURROGATE, (found) => (found.length === 2 ? found : ''));
}

export function byteLength(text: string): number {
  return encoder.encode(text).length;
}

/** The spelling that searches compare: no letter case and no accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
