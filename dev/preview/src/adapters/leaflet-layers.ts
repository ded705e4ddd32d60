import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { get } from 'idb-keyval';
import L from 'leaflet';
import type { MapOverlays, TileLayer } from '../../../../apps/mobile/src/adapters/map-view';
import {
  getMapColors,
  MAP_LINE_WIDTHS,
  MARKER_SHAPES,
  STRAIGHT_LINE_DASHES,
  type MarkerKind,
} from '../../../../apps/mobile/src/ui/map-style';
import type { ColorSchemeName } from '../../../../apps/mobile/src/ui/tokens';
import { drawMarkerSvg } from './marker-svgs';

/** Reads tiles from IndexedDB, as a phone reads them from its files. */
class StoredTileLayer extends L.GridLayer {
  private readonly directoryUri: string;

  constructor(directoryUri: string, options: L.GridLayerOptions) {
    super(options);
    this.directoryUri = directoryUri;
  }

  protected override createTile({ z, x, y }: L.Coords, done: L.DoneCallback): HTMLElement {
    const image = document.createElement('img');
    image.alt = '';
    image.onload = () => {
      URL.revokeObjectURL(image.src);
      done(undefined, image);
    };
    const key = `${this.directoryUri}/${z}/${x}/${y}`;
    void get<Uint8Array<ArrayBuffer>>(key).then((bytes) => {
      if (bytes) image.src = URL.createObjectURL(new Blob([bytes], { type: 'image/png' }));
      else done(new Error(`No tile is stored at "${key}"`), image);
    });
    return image;
  }
}

export function createTileLayers(layers: TileLayer[]): L.Layer[] {
  return layers.map(({ urlTemplate, directoryUri, maxNativeZoom }, zIndex) => {
    const options = { maxNativeZoom, maxZoom: 22, zIndex };
    return directoryUri === null ? L.tileLayer(urlTemplate, options) : new StoredTileLayer(directoryUri, options);
  });
}

export function createMarker(kind: MarkerKind, { lat, lon }: Coordinates, scheme: ColorSchemeName): L.Marker {
  const { width, height, anchorY } = MARKER_SHAPES[kind];
  const icon = L.icon({
    iconUrl: `data:image/svg+xml,${encodeURIComponent(drawMarkerSvg(kind, scheme))}`,
    iconSize: [width, height],
    iconAnchor: [width / 2, anchorY],
    className: `marker-${kind}`,
  });
  return L.marker([lat, lon], { icon, alt: '', interactive: false, keyboard: false, zIndexOffset: 100 * height });
}

export function createOverlayLayers(overlays: MapOverlays, scheme: ColorSchemeName): L.Layer[] {
  const { footprint, routeLine, straightLine, start, userPosition, pin } = overlays;
  const { line, lineCasing, footprintFill } = getMapColors(scheme);
  const style = { color: line, interactive: false };
  const footprintStyle = { ...style, weight: MAP_LINE_WIDTHS.footprint, fillColor: footprintFill, fillOpacity: 1 };
  return [
    footprint && L.polygon([footprint.outline, ...footprint.holes], footprintStyle),
    straightLine &&
      L.polyline(straightLine, { ...style, weight: MAP_LINE_WIDTHS.straight, dashArray: STRAIGHT_LINE_DASHES }),
    routeLine && L.polyline(routeLine, { ...style, weight: MAP_LINE_WIDTHS.routeCasing, color: lineCasing }),
    routeLine && L.polyline(routeLine, { ...style, weight: MAP_LINE_WIDTHS.route }),
    start && createMarker('start', start, scheme),
    userPosition && createMarker('position', userPosition, scheme),
    pin && createMarker('pin', pin, scheme),
  ].filter((layer) => layer != null);
}
