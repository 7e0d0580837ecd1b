import type {Camera, Point, Size} from './camera';

// The streets are fictional: a distorted grid of blocks that depends only on the position.

const BLOCK_UNITS = 130;
const MAX_DISTORTION_BLOCKS = 9;
const MIN_ROAD_SPACING_PX = 9;
const RIVER_SPACING_BLOCKS = 90;

const LIGHT_PALETTE = {
  land: '#EFEEE9',
  park: '#D3E8CB',
  water: '#B9DCF2',
  street: '#FFFFFF',
  avenue: '#FBE7B0',
};
const DARK_PALETTE = {
  land: '#1E2327',
  park: '#1D3329',
  water: '#17303F',
  street: '#2F363C',
  avenue: '#4A4836',
};

/** `spacing` is in blocks, and `density` is the fraction of the grid's edges that are roads. */
const ROAD_CLASSES = [
  {spacing: 1, density: 0.72, widthUnits: 9, minWidthPx: 0.8, color: 'street'},
  {spacing: 4, density: 0.86, widthUnits: 24, minWidthPx: 1, color: 'street'},
  {spacing: 12, density: 0.8, widthUnits: 38, minWidthPx: 1.6, color: 'avenue'},
  {spacing: 72, density: 0.9, widthUnits: 54, minWidthPx: 3, color: 'avenue'},
] as const;

const PARK_CLASSES = [
  {spacing: 1, density: 0.04},
  {spacing: 4, density: 0.07},
  {spacing: 12, density: 0.06},
];

interface Scene {
  context: CanvasRenderingContext2D;
  camera: Camera;
  size: Size;
}

export function drawStreets(scene: Scene, isDark: boolean): void {
  const {context, camera, size} = scene;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = palette.land;
  context.fillRect(0, 0, size.width, size.height);

  context.fillStyle = palette.park;
  for (const {spacing, density} of PARK_CLASSES) context.fill(traceParks(scene, spacing, density));

  context.strokeStyle = palette.water;
  context.lineWidth = (2 * BLOCK_UNITS) / camera.unitsPerPixel;
  context.stroke(traceRivers(scene));

  for (const {spacing, density, widthUnits, minWidthPx, color} of ROAD_CLASSES) {
    context.strokeStyle = palette[color];
    context.lineWidth = Math.max(widthUnits / camera.unitsPerPixel, minWidthPx);
    context.stroke(traceRoads(scene, spacing, density));
  }
}

function traceParks(scene: Scene, spacing: number, density: number): Path2D {
  const path = new Path2D();
  for (const {x, y} of listVisibleCells(scene, spacing)) {
    if (hashCell(x, y, spacing + 2) >= density) continue;
    const [right, bottom] = [x + spacing, y + spacing];
    addPolyline(path, scene, [
      {x, y},
      {x: right, y},
      {x: right, y: bottom},
      {x, y: bottom},
      {x, y},
    ]);
  }
  return path;
}

function traceRoads(scene: Scene, spacing: number, density: number): Path2D {
  const path = new Path2D();
  for (const cell of listVisibleCells(scene, spacing)) {
    const {x, y} = cell;
    if (hashCell(x, y, 0) < density) addPolyline(path, scene, [cell, {x: x + spacing, y}]);
    if (hashCell(x, y, 1) < density) addPolyline(path, scene, [cell, {x, y: y + spacing}]);
  }
  return path;
}

function traceRivers(scene: Scene): Path2D {
  const path = new Path2D();
  for (const cell of listVisibleCells(scene, RIVER_SPACING_BLOCKS)) {
    const vertices = Array.from({length: RIVER_SPACING_BLOCKS + 1}, (_, index) => {
      const x = cell.x + index;
      return {x, y: cell.y + 12 + 8 * Math.sin(x / 13) + 2 * Math.sin(x / 4)};
    });
    addPolyline(path, scene, vertices);
  }
  return path;
}

/** Lists the top-left corners, in blocks, or none if cells of this size are too small to draw. */
function listVisibleCells(scene: Scene, spacing: number): Point[] {
  const {camera, size} = scene;
  const blockPx = BLOCK_UNITS / camera.unitsPerPixel;
  if (spacing * blockPx < MIN_ROAD_SPACING_PX) return [];

  const listGridLines = (centreUnits: number, lengthPx: number): number[] => {
    const radiusBlocks = lengthPx / 2 / blockPx + MAX_DISTORTION_BLOCKS;
    const firstIndex = Math.floor((centreUnits / BLOCK_UNITS - radiusBlocks) / spacing);
    const length = Math.ceil((2 * radiusBlocks) / spacing) + 1;
    return Array.from({length}, (_, index) => (firstIndex + index) * spacing);
  };
  const isNearView = (cell: Point): boolean => {
    const [xPx, yPx] = projectBlock(scene, cell);
    return Math.max(-xPx, -yPx, xPx - size.width, yPx - size.height) < 2 * spacing * blockPx;
  };
  const rows = listGridLines(camera.y, size.height);
  return listGridLines(camera.x, size.width)
    .flatMap(x => rows.map(y => ({x, y})))
    .filter(isNearView);
}

/** Subdivides each edge by block, so that roads of every class follow the same distortion. */
function addPolyline(path: Path2D, scene: Scene, [firstVertex, ...otherVertices]: Point[]): void {
  if (!firstVertex) return;
  path.moveTo(...projectBlock(scene, firstVertex));
  let start = firstVertex;
  for (const end of otherVertices) {
    const stepCount = Math.round(Math.hypot(end.x - start.x, end.y - start.y));
    for (let step = 1; step <= stepCount; step++) {
      const x = start.x + ((end.x - start.x) * step) / stepCount;
      const y = start.y + ((end.y - start.y) * step) / stepCount;
      path.lineTo(...projectBlock(scene, {x, y}));
    }
    start = end;
  }
}

function projectBlock({camera, size}: Scene, {x, y}: Point): [xPx: number, yPx: number] {
  const distortedX =
    x + 6 * Math.sin(y / 23) + 1.2 * Math.sin((x + y) / 7) + 0.3 * Math.sin(x * 1.3);
  const distortedY =
    y + 6 * Math.sin(x / 29) + 1.2 * Math.sin((x - y) / 8) + 0.3 * Math.sin(y * 1.1);
  return [
    (distortedX * BLOCK_UNITS - camera.x) / camera.unitsPerPixel + size.width / 2,
    (distortedY * BLOCK_UNITS - camera.y) / camera.unitsPerPixel + size.height / 2,
  ];
}

/** Returns a deterministic pseudorandom number in [0, 1). */
function hashCell(x: number, y: number, seed: number): number {
  return Math.abs(Math.sin(x * 12.9898 + y * 78.233 + seed * 37.719) * 43758.5453) % 1;
}
