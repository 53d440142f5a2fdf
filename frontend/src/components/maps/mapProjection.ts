import { clamp } from 'es-toolkit/math/clamp';

import type { Coordinate, MapCamera } from '../../services/PinMap';

/** Points to the right of and below the centre of the map. */
export interface Point {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const EQUATOR_METERS_PER_DEGREE = 111_319.5;
/** Web Mercator, which Apple and Google maps use, is infinite at the poles. */
const MAX_LATITUDE = 85;

function toMercatorDegrees(latitude: number): number {
  const radians = clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

export function toPoint(coordinate: Coordinate, { center, scale }: MapCamera): Point {
  return {
    x: wrapLongitude(coordinate.longitude - center.longitude) * scale,
    y: (toMercatorDegrees(center.latitude) - toMercatorDegrees(coordinate.latitude)) * scale,
  };
}

export function toCoordinate({ x, y }: Point, { center, scale }: MapCamera): Coordinate {
  const mercatorDegrees = toMercatorDegrees(center.latitude) - y / scale;
  return {
    latitude: Math.atan(Math.sinh(mercatorDegrees * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    longitude: wrapLongitude(center.longitude + x / scale),
  };
}

/** Returns the ground distance of one degree of longitude at `coordinate`. */
export function getMetersPerDegree({ latitude }: Coordinate): number {
  const radians = clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return EQUATOR_METERS_PER_DEGREE * Math.cos(radians);
}

export function getMetersPerPoint({ center, scale }: MapCamera): number {
  return getMetersPerDegree(center) / scale;
}

export function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}
