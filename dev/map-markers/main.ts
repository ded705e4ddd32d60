import { fileURLToPath } from 'node:url';
import { MAP_THEMES } from '@campus-helper/core/api/map';
import sharp from 'sharp';
import { MARKER_KINDS } from '../../apps/mobile/src/ui/map-style';
import { drawMarkerSvg } from '../preview/src/adapters/marker-svgs';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/src/native/map-markers/', import.meta.url);
const SVG_DENSITY_DPI = 72;
const PIXEL_RATIOS = [2, 3];

for (const kind of MARKER_KINDS) {
  for (const theme of MAP_THEMES) {
    for (const ratio of PIXEL_RATIOS) {
      const path = fileURLToPath(new URL(`${kind}-${theme}@${ratio}x.png`, OUTPUT_DIRECTORY));
      await sharp(Buffer.from(drawMarkerSvg(kind, theme)), { density: SVG_DENSITY_DPI * ratio }).toFile(path);
    }
  }
}
