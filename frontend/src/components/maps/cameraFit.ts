import type { Coordinate, MapCamera, MapCircle, MapSize } from '../../services/PinMap';
import {
  calculateDistance,
  getMetersPerDegree,
  getMetersPerPoint,
  type Point,
  toCoordinate,
  toPoint,
} from './mapProjection';
import { type Disc, groupPins, type Positioned } from './pinLayout';

const EDGE_PADDING = 10;
/** The closest fitted view still shows the streets around a building. */
const MIN_FITTED_METERS_PER_POINT = 0.4;
/** An approximate position's circle is kilometres wide, and fitting it would hide all detail. */
const MAX_FITTED_RADIUS_M = 500;
/** Beyond this a device's map may stop zooming, and the pins would be laid out for another scale. */
const MIN_ZOOMED_METERS_PER_POINT = 0.15;
const ZOOM_IN_FACTOR = 4;
const ZOOM_OUT_FACTOR = 0.9;
const SAME_VIEW_MAX_OFFSET = 24;
const SAME_VIEW_MAX_ZOOM_LEVELS = 0.3;

type CircleGeometry = Pick<MapCircle, 'center' | 'radiusM'>;

function getBounds(discs: Disc[]): MapSize & { center: Point } {
  const left = Math.min(...discs.map(({ x, radius }) => x - radius));
  const right = Math.max(...discs.map(({ x, radius }) => x + radius));
  const top = Math.min(...discs.map(({ y, radius }) => y - radius));
  const bottom = Math.max(...discs.map(({ y, radius }) => y + radius));
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    width: right - left + 2 * EDGE_PADDING,
    height: bottom - top + 2 * EDGE_PADDING,
  };
}

function toDisc({ center, radiusM }: CircleGeometry, camera: MapCamera): Disc {
  const radius = Math.min(radiusM, MAX_FITTED_RADIUS_M) / getMetersPerPoint(camera);
  return { ...toPoint(center, camera), radius };
}

function fitCircles(circles: CircleGeometry[], size: MapSize): MapCamera {
  const origin = circles[0]?.center;
  if (!origin) throw new RangeError('circles must not be empty');

  const camera = {
    center: origin,
    scale: getMetersPerDegree(origin) / MIN_FITTED_METERS_PER_POINT,
  };
  const bounds = getBounds(circles.map((circle) => toDisc(circle, camera)));
  return {
    center: toCoordinate(bounds.center, camera),
    scale: camera.scale * Math.min(1, size.width / bounds.width, size.height / bounds.height),
  };
}

/**
 * Returns the closest camera that shows `circles` and the spread-out `pins`. It zooms out in steps,
 * because the groups that pins form depend on the scale.
 */
export function fitCamera(pins: Positioned[], circles: CircleGeometry[], size: MapSize): MapCamera {
  const worldScale = size.width / 360;
  const groundCircles = [
    ...pins.map((pin) => ({ center: pin.coordinate, radiusM: 0 })),
    ...circles,
  ];

  function zoomOutToFit(camera: MapCamera): MapCamera {
    const circleDiscs = groundCircles.map((circle) => toDisc(circle, camera));
    const bounds = getBounds([...groupPins(pins, camera), ...circleDiscs]);
    const isFitted = bounds.width <= size.width && bounds.height <= size.height;
    return isFitted || camera.scale <= worldScale
      ? { ...camera, center: toCoordinate(bounds.center, camera) }
      : zoomOutToFit({ ...camera, scale: camera.scale * ZOOM_OUT_FACTOR });
  }

  return zoomOutToFit(fitCircles(groundCircles, size));
}

export function zoomCameraTo(center: Coordinate, { scale }: MapCamera): MapCamera {
  const maxScale = Math.max(scale, getMetersPerDegree(center) / MIN_ZOOMED_METERS_PER_POINT);
  return { center, scale: Math.min(scale * ZOOM_IN_FACTOR, maxScale) };
}

/** Compares with a tolerance, because a native map only approximates the requested camera. */
export function isSameView(left: MapCamera, right: MapCamera): boolean {
  return (
    calculateDistance(toPoint(left.center, right), { x: 0, y: 0 }) <= SAME_VIEW_MAX_OFFSET &&
    Math.abs(Math.log2(left.scale / right.scale)) <= SAME_VIEW_MAX_ZOOM_LEVELS
  );
}
