import type { Box, Point } from '../map/plane-geometry';
import type { TextStyleName } from './map-style';

/** A line of a name, or one character of a name that follows a road, centered on its point. */
export interface TextRun extends Point {
  text: string;
  angleRadians: number;
  box: Box;
}

/** Its coordinates are points from the world's north-west corner at one zoom. */
export interface Label {
  name: string;
  style: TextStyleName;
  center: Point;
  runs: TextRun[];
}

export type MeasureText = (text: string, style: TextStyleName) => number;
