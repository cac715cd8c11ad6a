/** The colours that the app, the hosted pages, mails and reports have in common. */
export const palette = {
  page: '#EEF0F3',
  card: '#FFFFFF',
  ink: '#141B2B',
  mutedInk: '#515B6E',
  line: '#DCE0E7',
  outline: '#838D9E',
  accent: '#0A5CE0',
  accentTint: '#E4EEFE',
  good: '#146C3A',
  goodTint: '#E0F4E7',
  caution: '#845000',
  cautionTint: '#FDF0D5',
  bad: '#B9231B',
  badTint: '#FDE9E7',
} as const;

/** White or black, whichever is easier to read on an org's own colour. */
export function inkOn(hex: string): string {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  // At this luminance, black and white have the same WCAG contrast.
  return luminance > 0.179 ? '#000000' : '#FFFFFF';
}
