/** The emblem: a fern frond that rises from the sea and curls like a wave. The canvas is 1024 square. */

interface StemPoint {
  x: number;
  y: number;
  /** The direction of growth, in radians. */
  angle: number;
  /** From 0 at the base to 1 at the tip. */
  position: number;
}

const STEP_COUNT = 400;
const STEM_LENGTH = 1400;
const LEAFLET_POSITIONS = [0.125, 0.19, 0.255, 0.318, 0.378, 0.435, 0.488, 0.537, 0.582, 0.623];
const LAST_INNER_LEAFLET_POSITION = 0.33;

/** Curvature grows along the stem, which makes the tip a spiral. */
function traceStem(): StemPoint[] {
  const points: StemPoint[] = [];
  const stepLength = STEM_LENGTH / STEP_COUNT;
  let [x, y] = [430, 905];
  for (let index = 0; index <= STEP_COUNT; index += 1) {
    const position = index / STEP_COUNT;
    const angle = -1.86 + 1.2 * position + 6.2 * position ** 3 + 1.5 * position ** 9;
    points.push({ x, y, angle, position });
    x += Math.cos(angle) * stepLength;
    y += Math.sin(angle) * stepLength;
  }
  return points;
}

function getStemRadius(position: number): number {
  return 21 - 6 * position;
}

function drawStem(points: StemPoint[]): string {
  const traceEdge = (side: number): string[] =>
    points.map(({ x, y, angle, position }) => {
      const offset = side * getStemRadius(position);
      return `${x - Math.sin(angle) * offset},${y + Math.cos(angle) * offset}`;
    });
  const tip = points.at(-1)!;
  return `<polygon points="${[...traceEdge(1), ...traceEdge(-1).reverse()].join(" ")}"/>
    <circle cx="${tip.x}" cy="${tip.y}" r="30"/>`;
}

/** `side` is -1 for the outside of the curl and 1 for the inside. */
function drawLeaflet({ x, y, angle, position }: StemPoint, side: number): string {
  const scale = side < 0 ? 1.22 - 1.3 * position : 1.36 - 2.2 * position;
  const degrees = (angle * 180) / Math.PI + side * 64;
  return `<path transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${side * scale})"
    d="M0 0C40 46 140 42 205 -12C150 -30 50 -30 0 0Z"/>`;
}

export function drawFrond(color: string): string {
  const points = traceStem();
  const leaflets = LEAFLET_POSITIONS.flatMap((position) => {
    const sides = position <= LAST_INNER_LEAFLET_POSITION ? [-1, 1] : [-1];
    return sides.map((side) => drawLeaflet(points[Math.round(position * STEP_COUNT)]!, side));
  });
  return `<g fill="${color}">${drawStem(points)}${leaflets.join("")}</g>`;
}

/** An open path that runs past both edges, since adaptive icons show more than the canvas. */
export function traceWave(y: number, shift: number): string {
  return `M${shift - 1020} ${y}q170 -84 340 0${"t340 0".repeat(8)}`;
}

export function drawSea(y: number, shift: number, color: string): string {
  return `<path d="${traceWave(y, shift)}V1500H-1020Z" fill="${color}"/>`;
}
