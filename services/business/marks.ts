/** In the photo's own pixels, so that a mark sits in the same place on any screen. */
export type Point = [x: number, y: number];

export type Tool = 'pen' | 'arrow' | 'rectangle' | 'text';

export interface Mark {
  tool: Tool;
  color: string;
  points: Point[];
  text?: string;
}

const ARROWHEAD_STROKES = 5;
const ARROWHEAD_ANGLE = Math.PI / 6;

export function extendMark(mark: Mark, point: Point): Mark {
  return {
    ...mark,
    points: [...(mark.tool === 'pen' ? mark.points : mark.points.slice(0, 1)), point],
  };
}

/** The SVG path of a drawn mark. */
export function pathOf({ tool, points }: Mark, strokeWidth: number): string {
  const [x1, y1] = points[0] ?? [0, 0];
  const [x2, y2] = points.at(-1) ?? [0, 0];
  if (tool === 'rectangle') return `M${x1} ${y1}H${x2}V${y2}H${x1}Z`;

  const line = `M${x1} ${y1}${points.map(([x, y]) => `L${x} ${y}`).join('')}`;
  if (tool !== 'arrow') return line;
  const backwards = Math.atan2(y1 - y2, x1 - x2);
  const length = strokeWidth * ARROWHEAD_STROKES;
  const barb = (turn: number) =>
    `${x2 + length * Math.cos(backwards + turn)} ${y2 + length * Math.sin(backwards + turn)}`;
  return `${line}M${barb(-ARROWHEAD_ANGLE)}L${x2} ${y2}L${barb(ARROWHEAD_ANGLE)}`;
}
