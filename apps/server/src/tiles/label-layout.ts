import { MARKER_SIZE, MIN_MARKER_ZOOM } from '@campus-helper/core/geo/tiles';
import RBush from 'rbush';
import type { AreaKind, LineKind } from '../map/feature-kinds';
import { joinTouchingLines } from '../map/join-lines';
import type { LineFeature } from '../map/map-features';
import {
  createBoxAround,
  getBoundingBox,
  getDistance,
  isInsideRing,
  padBox,
  scalePoint,
  type Box,
  type Point,
} from '../map/plane-geometry';
import type { Label, MeasureText } from './label';
import type { MapScene, SceneBuilding } from './map-scene';
import { getWorldSize, TEXT_STYLES, type TextStyleName } from './map-style';
import { createPointLabel, wrapName } from './point-labels';
import { listRoadLabels } from './road-labels';

const MARKER_GAP = 1;
/** From this zoom on, every building is a candidate. Below it, only large ones with short names are. */
const DETAIL_ZOOM = 17;
const MAX_OVERVIEW_LINE_COUNT = 2;
const LABEL_SPACING = { overview: 7, detail: 3 };
const MIN_REPEAT_DISTANCE = 280;
/** In square points. */
const MIN_LABELED_AREA_SIZE = 1200;
const MIN_OVERVIEW_FOOTPRINT_SIZE = 220;

const AREA_TEXT_STYLES: Partial<Record<AreaKind, TextStyleName>> = { green: 'green', wood: 'green', water: 'water' };

/** In order of priority. */
const LABELED_LINE_KINDS: { kind: LineKind; minZoom: number }[] = [
  { kind: 'highway', minZoom: 14 },
  { kind: 'mainRoad', minZoom: 14 },
  { kind: 'street', minZoom: 16 },
  { kind: 'serviceRoad', minZoom: 18 },
  { kind: 'path', minZoom: 18 },
];

/**
 * Places the labels of the whole map at `zoom` so that none overlaps another. Every tile draws its part of this one
 * layout, which is why a label continues across a tile edge.
 */
export function layOutLabels(scene: MapScene, zoom: number, measureText: MeasureText): Label[] {
  const worldSize = getWorldSize(zoom);
  const spacing = zoom >= DETAIL_ZOOM ? LABEL_SPACING.detail : LABEL_SPACING.overview;
  const labels: Label[] = [];
  const labelBoxes = new RBush<Box>();
  const markerBoxes = new RBush<Box>();
  const centersByName = new Map<string, Point[]>();

  function addLabelIfFree(label: Label): boolean {
    const isBlocked = label.runs.some(
      ({ box }) => labelBoxes.collides(padBox(box, spacing)) || markerBoxes.collides(box),
    );
    if (isBlocked) return false;
    labels.push(label);
    centersByName.set(label.name, [...(centersByName.get(label.name) ?? []), label.center]);
    for (const { box } of label.runs) labelBoxes.insert(box);
    return true;
  }

  function isFarFromSameName(name: string, center: Point): boolean {
    return (centersByName.get(name) ?? []).every((other) => getDistance(other, center) >= MIN_REPEAT_DISTANCE);
  }

  if (zoom >= MIN_MARKER_ZOOM) {
    markerBoxes.load(
      scene.buildings.map(({ position }) => createBoxAround(scalePoint(position, worldSize), MARKER_SIZE)),
    );
  }
  for (const building of scene.buildings) listBuildingLabels(building, zoom, measureText).some(addLabelIfFree);
  for (const label of listAreaLabels(scene, worldSize, measureText)) {
    if (isFarFromSameName(label.name, label.center)) addLabelIfFree(label);
  }
  for (const { name, points } of listNamedRoads(scene.lines, zoom)) {
    const road = points.map((point) => scalePoint(point, worldSize));
    const isAllowed = (center: Point) => isFarFromSameName(name, center);
    for (const label of listRoadLabels(name, road, measureText, isAllowed)) addLabelIfFree(label);
  }
  return labels;
}

/** Lists the placements of a building's name, best first: below its marker, then above it. */
function listBuildingLabels(building: SceneBuilding, zoom: number, measureText: MeasureText): Label[] {
  const worldSize = getWorldSize(zoom);
  const marker = scalePoint(building.position, worldSize);
  const lines = wrapName(building.name, 'building', measureText);
  const offset = (MARKER_SIZE + lines.length * TEXT_STYLES.building.lineHeight) / 2 + MARKER_GAP;
  const createLabelAt = (y: number) => createPointLabel(lines, 'building', { x: marker.x, y }, measureText);
  if (zoom >= DETAIL_ZOOM) return [createLabelAt(marker.y + offset), createLabelAt(marker.y - offset)];
  const isLarge = building.footprintSize * worldSize ** 2 >= MIN_OVERVIEW_FOOTPRINT_SIZE;
  return isLarge && lines.length <= MAX_OVERVIEW_LINE_COUNT ? [createLabelAt(marker.y + offset)] : [];
}

function listAreaLabels({ areas }: MapScene, worldSize: number, measureText: MeasureText): Label[] {
  return areas
    .filter(({ size }) => size * worldSize ** 2 >= MIN_LABELED_AREA_SIZE)
    .sort((first, second) => second.size - first.size)
    .flatMap(({ kind, name, outline }) => {
      const style = AREA_TEXT_STYLES[kind];
      if (!style || !name) return [];
      const { minX, minY, maxX, maxY } = getBoundingBox(outline);
      const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
      if (!isInsideRing(center, outline)) return [];
      return createPointLabel(wrapName(name, style, measureText), style, scalePoint(center, worldSize), measureText);
    });
}

/** OpenStreetMap splits a road at every change of its tags, so the pieces are joined to make room for the name. */
function listNamedRoads(lines: LineFeature[], zoom: number): { name: string; points: Point[] }[] {
  const piecesByName = new Map<string, Point[][]>();
  for (const labeledKind of LABELED_LINE_KINDS.filter(({ minZoom }) => zoom >= minZoom)) {
    for (const { kind, name, points } of lines) {
      if (name && kind === labeledKind.kind) piecesByName.set(name, [...(piecesByName.get(name) ?? []), points]);
    }
  }
  return [...piecesByName].flatMap(([name, pieces]) => joinTouchingLines(pieces).map((points) => ({ name, points })));
}
