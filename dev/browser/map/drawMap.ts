import { getVisibleBounds, projectLatitude, type Camera, type Size } from '@/shared/geo/camera';
import type { LatLng } from '@/shared/geo/coordinates';
import { palettes, type ColorScheme } from '@/shared/theme/tokens';
import { geoPath } from 'd3-geo';

import { getVisibleLand, type Land } from './land';
import { createProjection, getOffset } from './projection';
import { hills, rivers } from './terrain';

export const mapColors = {
  light: { sea: '#C9DFE2', shore: '#DDEBEA', land: '#F3ECDA', grid: '#EAE1CB', hill: '#9DB98133' },
  dark: { sea: '#16262B', shore: '#1E3339', land: '#32291F', grid: '#3A3025', hill: '#7C9A5F22' },
};

const KM_PER_DEGREE = 111;
const MAX_COAST_WIDTH = 400;
const SHORE_WIDTH = 10;
/** The outlines are accurate to about this distance, so wider land keeps coastal places ashore. */
const COAST_TOLERANCE_KM = 0.6;
const RIVER_WIDTH_KM = 0.8;
const MIN_GRID_SPACING = 36;

export interface MapScene {
  /** The camera at the centre of the canvas. */
  camera: Camera;
  size: Size;
  scheme: ColorScheme;
  land: Land | undefined;
  route: LatLng[];
}

type Context = CanvasRenderingContext2D;

function getPointsPerKm({ center, scale }: Camera): number {
  return scale / (KM_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180));
}

function strokePath(context: Context, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
}

function drawLand(context: Context, { camera, size, scheme, land }: MapScene): void {
  if (!land) return;
  const colors = mapColors[scheme];
  const coastWidth = Math.min(2 * COAST_TOLERANCE_KM * getPointsPerKm(camera), MAX_COAST_WIDTH);
  const extent = Math.max(size.width, size.height) / 2 + coastWidth + SHORE_WIDTH;
  const projection = createProjection(camera).clipExtent([
    [-extent, -extent],
    [extent, extent],
  ]);
  const tracePath = geoPath(projection, context);

  context.beginPath();
  tracePath(
    getVisibleLand(land, getVisibleBounds(camera, { width: 2 * extent, height: 2 * extent })),
  );
  strokePath(context, colors.shore, coastWidth + SHORE_WIDTH);
  strokePath(context, colors.land, coastWidth);
  context.fillStyle = colors.land;
  context.fill();

  context.beginPath();
  tracePath(rivers);
  strokePath(context, colors.sea, RIVER_WIDTH_KM * getPointsPerKm(camera));
}

function drawHills(context: Context, { camera, scheme }: MapScene): void {
  context.fillStyle = mapColors[scheme].hill;
  for (const hill of hills) {
    const { x, y } = getOffset(camera, hill);
    for (const contourRatio of [1, 0.64, 0.32]) {
      const radius = hill.radiusKm * contourRatio * getPointsPerKm(camera);
      context.beginPath();
      context.ellipse(x, y, radius, radius * 0.42, -0.28, 0, 2 * Math.PI);
      context.fill();
    }
  }
}

/** The grid makes panning visible where no coast is in view. */
function drawGrid(context: Context, { camera, size, scheme }: MapScene): void {
  const { center, scale } = camera;
  const spacing = scale * 2 ** Math.ceil(Math.log2(MIN_GRID_SPACING / scale));
  const lineCount = Math.ceil(Math.max(size.width, size.height) / spacing);
  context.beginPath();
  for (let index = -lineCount; index <= lineCount; index++) {
    const x = index * spacing - ((center.lng * scale) % spacing);
    const y = index * spacing + ((projectLatitude(center.lat) * scale) % spacing);
    context.moveTo(x, -size.height);
    context.lineTo(x, size.height);
    context.moveTo(-size.width, y);
    context.lineTo(size.width, y);
  }
  strokePath(context, mapColors[scheme].grid, 0.75);
}

function drawRoute(context: Context, { camera, scheme, route }: MapScene): void {
  context.beginPath();
  for (const point of route) {
    const { x, y } = getOffset(camera, point);
    context.lineTo(x, y);
  }
  context.setLineDash([1, 6]);
  strokePath(context, palettes[scheme].foreground, 2);
}

/** Draws everything but the sea, which is the background behind the transparent `canvas`. */
export function drawMap(canvas: HTMLCanvasElement, scene: MapScene): void {
  // Assigning a size also clears the canvas and resets its context.
  canvas.width = scene.size.width * devicePixelRatio;
  canvas.height = scene.size.height * devicePixelRatio;
  const context = canvas.getContext('2d') as Context;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  drawLand(context, scene);
  context.globalCompositeOperation = 'source-atop';
  drawGrid(context, scene);
  drawHills(context, scene);
  context.globalCompositeOperation = 'source-over';
  drawRoute(context, scene);
}
