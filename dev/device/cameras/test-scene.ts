import { range } from 'es-toolkit';
import type { CameraFacing } from 'stream-engine';
import type { CanvasContext } from '../canvas';

/** Scenes are drawn in these units, whatever the camera's resolution. */
export const SCENE_WIDTH = 1600;
export const SCENE_HEIGHT = 900;

/** The back camera is blue and the front camera is red. The sky is one flat color above 40 % of the height. */
export const SCENE_COLORS = {
  back: {
    sky: '#2864dc',
    farBuildings: '#1f4cb0',
    nearBuildings: '#142f7a',
    windows: '#6f9dff',
    street: '#0c1c54',
  },
  front: {
    sky: '#dc4632',
    farBuildings: '#b03426',
    nearBuildings: '#7a2018',
    windows: '#ff8468',
    street: '#54120c',
  },
} as const;

/** A white sun left of the centre. It never moves, so it shows mirroring, zoom and the lens. */
export const SUN = { x: 400, y: 250, radius: 60 } as const;

const STREET_Y = 780;
const BUILDING_WIDTH = 200;
const BUILDING_HEIGHTS = [0.7, 1, 0.55, 0.85, 0.45, 0.95, 0.6];

/** A street that scrolls past. It extends beyond the scene's edges, for the ultra-wide lens. */
export function drawTestScene(context: CanvasContext, facing: CameraFacing, timeMs: number): void {
  const colors = SCENE_COLORS[facing];
  context.fillStyle = colors.sky;
  context.fillRect(-SCENE_WIDTH, -SCENE_HEIGHT, 3 * SCENE_WIDTH, SCENE_HEIGHT + STREET_Y + 1);
  context.fillStyle = '#ffffff';
  fillCircle(context, SUN.x, SUN.y, SUN.radius);

  drawBuildings(context, { offset: timeMs * 0.06 + 700, maxHeight: 400, color: colors.farBuildings });
  drawBuildings(context, {
    offset: timeMs * 0.2,
    maxHeight: 300,
    color: colors.nearBuildings,
    windowColor: colors.windows,
  });
  context.fillStyle = colors.street;
  context.fillRect(-SCENE_WIDTH, STREET_Y, 3 * SCENE_WIDTH, SCENE_HEIGHT);

  if (facing === 'front') drawStreamer(context, timeMs);
}

interface BuildingRow {
  offset: number;
  maxHeight: number;
  color: string;
  windowColor?: string;
}

function drawBuildings(context: CanvasContext, row: BuildingRow): void {
  const firstIndex = Math.floor(row.offset / BUILDING_WIDTH);
  for (const index of range(firstIndex, firstIndex + (2 * SCENE_WIDTH) / BUILDING_WIDTH + 1)) {
    const left = index * BUILDING_WIDTH - row.offset - SCENE_WIDTH / 2;
    const top =
      STREET_Y - Math.round(row.maxHeight * (BUILDING_HEIGHTS[index % BUILDING_HEIGHTS.length] ?? 1));
    context.fillStyle = row.color;
    context.fillRect(left, top, BUILDING_WIDTH - 20, STREET_Y + 1 - top);
    if (!row.windowColor) continue;
    context.fillStyle = row.windowColor;
    for (const y of range(top + 24, STREET_Y - 40, 56)) {
      for (const x of [24, 76, 128]) context.fillRect(left + x, y, 28, 30);
    }
  }
}

function drawStreamer(context: CanvasContext, timeMs: number): void {
  const x = SCENE_WIDTH / 2 + 16 * Math.sin(timeMs / 400);
  const y = 520 + 8 * Math.sin(timeMs / 200);
  context.fillStyle = '#ff9478';
  fillCircle(context, x, y, 130);
  fillCircle(context, x, y + 440, 290);
}

function fillCircle(context: CanvasContext, x: number, y: number, radius: number): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}
