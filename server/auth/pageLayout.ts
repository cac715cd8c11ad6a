import { Html, html } from '@waypost/domain/html';
import { inkOn, palette } from '@waypost/domain/palette';
import type { Org } from '@waypost/domain/people';

function styleFor(brand: string): Html {
  return new Html(`
    * { box-sizing: border-box; }
    body { margin: 0; padding: 32px 16px; background: ${palette.page}; color: ${palette.ink};
      font: 17px/1.4 system-ui, sans-serif; }
    main { max-width: 420px; margin: 0 auto; padding: 24px; border-radius: 16px;
      border-top: 6px solid ${brand}; background: ${palette.card}; box-shadow: 0 2px 8px #141B2B1A; }
    header { display: flex; gap: 12px; align-items: center; font-weight: 600; }
    header img { max-width: 120px; max-height: 48px; }
    h1 { margin: 20px 0 4px; font-size: 26px; }
    p, small, footer { color: ${palette.mutedInk}; }
    label { display: block; margin-top: 16px; font-size: 15px; font-weight: 600; }
    input, button { width: 100%; min-height: 52px; margin-top: 6px; border-radius: 12px; font: inherit; }
    input { padding: 0 14px; border: 1px solid ${palette.outline}; }
    button { margin-top: 24px; border: 0; background: ${brand}; color: ${inkOn(brand)}; font-weight: 700; }
    a { display: block; margin-top: 8px; padding: 12px; color: ${palette.accent}; text-align: center; }
    [role=alert] { padding: 12px; border-radius: 12px; background: ${palette.badTint}; color: ${palette.bad}; }
    footer { margin-top: 20px; font-size: 14px; text-align: center; }`);
}

export function page(org: Org | undefined, title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${org?.name ?? 'Waypost'}</title>
        <style>${styleFor(org?.brandColor ?? palette.accent)}</style>
      </head>
      <body>
        <main>
          <header>${org?.logoUrl && html`<img src="${org.logoUrl}" alt="" />`}${org?.name}</header>
          <h1>${title}</h1>
          ${body}
        </main>
        <footer>Waypost</footer>
      </body>
    </html>`.markup;
}
