import type { ThemedTile } from '@campus-helper/core/api/map';
import { createCanvas } from '@napi-rs/canvas';
import RBush from 'rbush';
import type { AreaFeature, LineFeature } from '../map/map-features';
import { getBoundingBox, scaleBox, type Box, type Point } from '../map/plane-geometry';
import { loadFonts } from './fonts';
import type { Label } from './label';
import { layOutLabels } from './label-layout';
import type { MapScene } from './map-scene';
import {
  AREA_OUTLINES,
  COLORS,
  getLineWidth,
  getTileBox,
  getWorldSize,
  LAYERS,
  TEXT_STYLES,
  TILE_SIZE,
  TILE_SIZE_PX,
  type LineLayer,
} from './map-style';

/** More than half the widest line, so that a feature just outside a tile still paints its edge. */
const TILE_MARGIN = 20;
const HALO_WIDTH = 2.5;

/** Has an item for each text run. */
type LabelIndex = RBush<Box & { label: Label; order: number }>;

export class TilePainter {
  // One canvas serves all tiles: the garbage collector does not see a canvas's native memory.
  private readonly context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
  private readonly measureText = loadFonts();
  private readonly areaIndex = new RBush<Box & { area: AreaFeature; order: number }>();
  private readonly lineIndex = new RBush<Box & { line: LineFeature }>();
  private readonly labelIndexesByZoom = new Map<number, LabelIndex>();

  constructor(private readonly scene: MapScene) {
    const areas = scene.areas.toSorted((first, second) => second.size - first.size);
    this.areaIndex.load(areas.map((area, order) => ({ ...getBoundingBox(area.outline), area, order })));
    this.lineIndex.load(scene.lines.map((line) => ({ ...getBoundingBox(line.points), line })));
  }

  /** Returns the tile's RGBA pixels. */
  paintTile(tile: ThemedTile): Uint8ClampedArray {
    const { context } = this;
    context.reset();
    context.scale(TILE_SIZE_PX / TILE_SIZE, TILE_SIZE_PX / TILE_SIZE);
    context.lineJoin = 'round';
    context.fillStyle = COLORS[tile.theme].land;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

    const worldBox = getTileBox(tile, TILE_MARGIN);
    const areas = this.areaIndex.search(worldBox).sort((first, second) => first.order - second.order);
    const lines = this.lineIndex.search(worldBox).map(({ line }) => line);
    for (const layer of LAYERS) {
      if (layer.type === 'area') {
        for (const { area } of areas) if (layer.kinds.includes(area.kind)) this.paintArea(area, tile);
      } else if (tile.z >= (layer.minZoom ?? 0)) {
        this.paintLines(layer, lines, tile);
      }
    }

    for (const label of this.listLabels(tile)) this.paintLabel(label, tile);
    return context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX).data;
  }

  /** Lists the labels that reach into the tile, in the order of the layout. */
  listLabels(tile: ThemedTile): Label[] {
    const labelIndex = this.labelIndexesByZoom.get(tile.z) ?? this.createLabelIndex(tile.z);
    this.labelIndexesByZoom.set(tile.z, labelIndex);
    const tileBox = scaleBox(getTileBox(tile, TILE_MARGIN), getWorldSize(tile.z));
    const matches = labelIndex.search(tileBox).sort((first, second) => first.order - second.order);
    return [...new Set(matches.map(({ label }) => label))];
  }

  private createLabelIndex(zoom: number): LabelIndex {
    const labels = layOutLabels(this.scene, zoom, this.measureText);
    const labelIndex: LabelIndex = new RBush();
    return labelIndex.load(labels.flatMap((label, order) => label.runs.map(({ box }) => ({ ...box, label, order }))));
  }

  private paintArea({ kind, outline, holes }: AreaFeature, tile: ThemedTile): void {
    const { context } = this;
    this.tracePath([outline, ...holes], tile);
    context.fillStyle = COLORS[tile.theme][kind];
    context.fill('evenodd');

    const outlineStyle = AREA_OUTLINES[kind];
    if (!outlineStyle || tile.z < outlineStyle.minZoom) return;
    context.strokeStyle = COLORS[tile.theme][outlineStyle.color];
    context.lineWidth = outlineStyle.width;
    context.stroke();
  }

  private paintLines(layer: LineLayer, lines: LineFeature[], tile: ThemedTile): void {
    const { context } = this;
    const width = getLineWidth(layer, tile.z);
    context.save();
    context.strokeStyle = COLORS[tile.theme][layer.color];
    context.lineWidth = width;
    context.lineCap = layer.dashPattern ? 'butt' : 'round';
    if (layer.dashPattern) context.setLineDash(layer.dashPattern.map((factor) => factor * width));
    for (const { points } of lines.filter(({ kind }) => kind === layer.kind)) {
      this.tracePath([points], tile);
      context.stroke();
    }
    context.restore();
  }

  private paintLabel({ style, runs }: Label, tile: ThemedTile): void {
    const { context } = this;
    context.font = TEXT_STYLES[style].font;
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    context.lineWidth = HALO_WIDTH;
    context.strokeStyle = COLORS[tile.theme].halo;
    context.fillStyle = COLORS[tile.theme][TEXT_STYLES[style].color];
    // All halos come first, so that none covers the neighboring character.
    for (const method of ['strokeText', 'fillText'] as const) {
      for (const { text, x, y, angleRadians } of runs) {
        context.save();
        context.translate(x - tile.x * TILE_SIZE, y - tile.y * TILE_SIZE);
        context.rotate(angleRadians);
        context[method](text, 0, 0);
        context.restore();
      }
    }
  }

  /** Converts coordinates here, because the canvas's own transform has only single precision. */
  private tracePath(lines: Point[][], tile: ThemedTile): void {
    const worldSize = getWorldSize(tile.z);
    this.context.beginPath();
    for (const points of lines) {
      points.forEach(({ x, y }, index) => {
        const method = index === 0 ? 'moveTo' : 'lineTo';
        this.context[method](x * worldSize - tile.x * TILE_SIZE, y * worldSize - tile.y * TILE_SIZE);
      });
    }
  }
}
