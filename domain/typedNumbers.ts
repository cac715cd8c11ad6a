// The zero of Arabic, Persian, Devanagari, Bengali, Thai and Burmese digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

const PLAIN = /^[+-]?(\d+([.,٫]\d*)?|[.,٫]\d+)(e[+-]\d\d?)?$/i;
const GROUPED = /^[+-]?[1-9]\d{0,2}([ ,.'٬])\d{3}(\1\d{3})*((?!\1)[.,٫]\d*)?$/;
const THOUSANDS_OR_DECIMALS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero === undefined ? character : String(code - zero);
}

function normalize(text: string): string {
  return text.normalize('NFKC').trim().replace(/[−–]/, '-').replace(/\D/g, toAsciiDigit);
}

/** `1,234` is a thousand and more to some people, and barely one to others. */
export function looksAmbiguous(text: string): boolean {
  return THOUSANDS_OR_DECIMALS.test(normalize(text));
}

/** Reads a number as people type it, and gives up rather than guess. */
export function parseTypedNumber(text: string, decimalMark: string): number | undefined {
  const typed = normalize(text);
  if (looksAmbiguous(typed) && !typed.includes(decimalMark)) return undefined;

  const groupMark = PLAIN.test(typed) ? '' : GROUPED.exec(typed)?.[1];
  if (groupMark === undefined) return undefined;
  const number = Number(typed.replaceAll(groupMark, '').replace(/[,٫]/, '.'));
  return isExact(number) ? number : undefined;
}

/** Past this size the last digits typed would silently change. */
export function isExact(number: number): boolean {
  return Math.abs(number) <= Number.MAX_SAFE_INTEGER;
}
