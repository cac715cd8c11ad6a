import { Html } from '../html';
import { inkOn, palette } from '../palette';

export function reportStyle(brand: string): Html {
  return new Html(`
    @page { size: A4; margin: 14mm; }
    * { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
    body { margin: 0; color: ${palette.ink}; overflow-wrap: anywhere;
      font: 10pt/1.4 'Noto Sans', -apple-system, Roboto, sans-serif; }
    header { display: flex; gap: 14pt; align-items: center; padding: 16pt; border-radius: 10pt;
      background: ${brand}; color: ${inkOn(brand)}; }
    header img { max-width: 110pt; height: 52pt; padding: 5pt; border-radius: 8pt;
      background: ${palette.card}; object-fit: contain; }
    h1 { margin: 0; font-size: 19pt; line-height: 1.25; }
    h2 { margin: 18pt 0 8pt; font-size: 13pt; break-after: avoid; }
    h3 { display: inline; margin: 0 6pt 0 0; font-size: 12pt; }
    .tiles { display: flex; gap: 8pt; margin-bottom: 8pt; }
    .tiles div { flex: 1; padding: 9pt 12pt; border-radius: 8pt; background: ${palette.page}; }
    .tiles b { display: block; font-size: 18pt; }
    section { margin-top: 14pt; break-inside: avoid; }
    .heading { padding: 6pt 10pt; border-left: 4pt solid ${brand}; background: ${palette.page}; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    th, td { padding: 4pt 10pt; border-bottom: 0.5pt solid ${palette.line}; vertical-align: top; }
    th { width: 30%; color: ${palette.mutedInk}; font-weight: 400; text-align: left; }
    .text { white-space: pre-wrap; }
    .fact { display: inline-block; margin-right: 14pt; }
    .picture { display: inline-block; max-width: 165pt; max-height: 124pt; margin: 2pt 4pt 2pt 0;
      border-radius: 4pt; vertical-align: top; break-inside: avoid; }
    .signature { max-height: 56pt; }
    .tag { display: inline-block; padding: 1pt 7pt; border-radius: 8pt; font-size: 8.5pt; font-weight: 700; }
    .tag, .warning { background: ${palette.cautionTint}; color: ${palette.caution}; }
    .approved { background: ${palette.goodTint}; color: ${palette.good}; }
    .rejected { background: ${palette.badTint}; color: ${palette.bad}; }
    .warning { padding: 8pt 12pt; border-radius: 6pt; }
    .muted, footer { color: ${palette.mutedInk}; font-size: 9pt; }
    footer { margin-top: 16pt; }`);
}
