import sharp from 'sharp';

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <g fill="none" stroke="#0B6B5D" stroke-width="22" stroke-linecap="round">
    <path d="M48 84q40-36 80 0t80 0"/><path d="M48 128q40-36 80 0t80 0" stroke="#23A38F"/>
    <path d="M48 172q40-36 80 0t80 0"/>
  </g></svg>`;

function toJpeg(width: number, height: number, shapes: string): Promise<Buffer> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();
}

export function drawPump(): Promise<Buffer> {
  const fins = [0, 1, 2, 3, 4].map(
    (row) => `<rect x="600" y="${640 + row * 44}" width="240" height="14" fill="#17406B"/>`,
  );
  return toJpeg(
    960,
    1280,
    `<rect width="960" height="1280" fill="#8F979C"/><rect y="960" width="960" height="320" fill="#565B5F"/>
     <rect x="270" width="120" height="640" fill="#C3C9CD"/><rect y="690" width="200" height="120" fill="#C3C9CD"/>
     <rect x="236" y="470" width="188" height="44" rx="8" fill="#3C4348"/>
     <rect x="130" y="910" width="770" height="70" fill="#2B3034"/><rect x="480" y="715" width="120" height="70" fill="#E0A415"/>
     <rect x="570" y="600" width="300" height="310" rx="36" fill="#235C99"/>${fins.join('')}
     <circle cx="330" cy="750" r="180" fill="#235C99"/><circle cx="330" cy="750" r="76" fill="#17406B"/>
     <rect x="390" y="300" width="100" height="20" fill="#3C4348"/>
     <circle cx="550" cy="310" r="76" fill="#FFF" stroke="#3C4348" stroke-width="14"/>
     <path d="M550 310l40-42" stroke="#C0281C" stroke-width="10"/>
     <ellipse cx="320" cy="1080" rx="190" ry="44" fill="#7FA7BD"/>`,
  );
}

export function drawSignature(): Promise<Buffer> {
  return toJpeg(
    600,
    300,
    `<rect width="600" height="300" fill="#FFF"/>
     <path d="M70 220C130 40 170 40 180 220M100 160q120-30 130 20t50-20 50 10 60-30 40 40 110-50"
       fill="none" stroke="#141B2B" stroke-width="6" stroke-linecap="round"/>`,
  );
}
