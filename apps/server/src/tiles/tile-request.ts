import { MAP_THEMES, type ThemedTile } from '@campus-helper/core/api/map';
import { ApiError } from '../api-error';
import { MAX_ZOOM, MIN_ZOOM } from './map-style';

export type TileParameters = Record<keyof ThemedTile, string>;

export function parseTileParameters(parameters: TileParameters): ThemedTile {
  const theme = MAP_THEMES.find((name) => name === parameters.theme);
  if (!theme) throw createParameterError('theme', MAP_THEMES.join(' or '), parameters.theme);
  const z = parseIntegerInRange('z', parameters.z, MIN_ZOOM, MAX_ZOOM);
  const x = parseIntegerInRange('x', parameters.x, 0, 2 ** z - 1);
  const y = parseIntegerInRange('y', parameters.y, 0, 2 ** z - 1);
  return { theme, z, x, y };
}

function parseIntegerInRange(name: string, text: string, min: number, max: number): number {
  const value = Number(text);
  if (/^\d+$/.test(text) && value >= min && value <= max) return value;
  throw createParameterError(name, `an integer from ${min} to ${max}`, text);
}

function createParameterError(name: string, expectation: string, text: string): ApiError {
  return new ApiError(400, 'bad_request', `${name} must be ${expectation}; received ${JSON.stringify(text)}`);
}
