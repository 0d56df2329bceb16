import type { Theme } from '../../../src/themes/tokens';
import type { TownFeatureKind } from '../../demo/town';
import { town } from '../../demo/town-in-browser';
import { toScreen, toWorld, type Camera } from './camera';
import { getPathTransform, toPathData } from './path-data';
import { listVisibleLabels } from './town-labels';

const ORIGIN = toWorld(town.getSite('Depot'));

/** Road widths are screen points at this zoom level. */
const REFERENCE_ZOOM = 13;
const ROAD_GROWTH_PER_ZOOM = 1.65;
/** A name stands beside its road, where a route does not cover it. */
const ROAD_LABEL_OFFSET = -11;

const AREAS = [
  { path: createPath('park'), color: 'park' },
  { path: createPath('water'), color: 'water' },
] as const;

const ROADS = [
  { path: createPath('minorRoad'), width: 0.9, color: 'roadMinor' },
  { path: createPath('secondaryRoad'), width: 2, color: 'roadMinor' },
  { path: createPath('majorRoad'), width: 4, color: 'roadMajor' },
] as const;

function createPath(kind: TownFeatureKind): Path2D {
  const lines = town.getFeatures(kind).flatMap(feature => feature.lines);
  return new Path2D(toPathData(lines, ORIGIN));
}

/** `context` is in screen points. Away from the town, only the ground shows. */
export function drawTown(
  context: CanvasRenderingContext2D,
  camera: Camera,
  theme: Theme,
): void {
  context.fillStyle = theme.mapColors.land;
  context.fillRect(0, 0, camera.width, camera.height);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  drawShapes(context, camera, theme);
  drawLabels(context, camera, theme);
}

function drawShapes(
  context: CanvasRenderingContext2D,
  camera: Camera,
  { mapColors }: Theme,
): void {
  const { x, y, scale } = getPathTransform(camera, ORIGIN);
  const roadScale =
    ROAD_GROWTH_PER_ZOOM ** (Math.log2(camera.scale) - REFERENCE_ZOOM);
  context.save();
  context.translate(x, y);
  context.scale(scale, scale);
  for (const { path, color } of AREAS) {
    context.fillStyle = mapColors[color];
    context.fill(path);
  }
  for (const { path, width, color } of ROADS) {
    context.strokeStyle = mapColors[color];
    context.lineWidth = (width * roadScale) / scale;
    context.stroke(path);
  }
  context.restore();
}

function drawLabels(
  context: CanvasRenderingContext2D,
  camera: Camera,
  { colors, mapColors }: Theme,
): void {
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.letterSpacing = '0.3px';
  context.lineWidth = 2;
  for (const { kind, text, position, angle } of listVisibleLabels(camera)) {
    const { x, y } = toScreen(camera, position);
    context.save();
    context.translate(x, y);
    context.rotate(angle);
    context.translate(0, kind === 'road' ? ROAD_LABEL_OFFSET : 0);
    context.font = `${kind === 'water' ? 'italic ' : ''}10px NotoSans-Regular`;
    context.strokeStyle = kind === 'water' ? mapColors.water : mapColors.land;
    context.strokeText(text, 0, 0);
    context.fillStyle = kind === 'park' ? colors.accentText : mapColors.label;
    context.fillText(text, 0, 0);
    context.restore();
  }
}
