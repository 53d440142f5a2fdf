import type { AppTheme, Tone } from '../../constants/theme';
import type { MapCamera, MapCircle, MapMarker, PinMapProps } from '../../services/PinMap';
import { getMetersPerPoint } from './mapProjection';
import type { PinLayout } from './pinLayout';

const POSITION_DOT_RADIUS = 3.5;
const FILL_ALPHA_HEX = '1F';
const STROKE_ALPHA_HEX = '99';

/** A translucent circle on the ground, such as the accuracy of a position. */
export interface MapArea extends Pick<MapCircle, 'id' | 'center' | 'radiusM'> {
  tone: Tone;
  /** An area that belongs to a pin is drawn only while that pin is. */
  pinId?: string;
}

export function getPinColor(theme: AppTheme, tone: Tone): string {
  return tone === 'warning' ? theme.warningPin : theme.tones[tone].main;
}

export function getAreaColors(
  theme: AppTheme,
  tone: Tone,
): Pick<MapCircle, 'fillColor' | 'strokeColor'> {
  const color = getPinColor(theme, tone);
  return { fillColor: color + FILL_ALPHA_HEX, strokeColor: color + STROKE_ALPHA_HEX };
}

/** Returns the circles of `areas`, and for each displaced pin a line to a dot at its position. */
export function buildMapShapes(
  { placements }: PinLayout<MapMarker>,
  { areas, camera, theme }: { areas: MapArea[]; camera: MapCamera; theme: AppTheme },
): Pick<PinMapProps, 'circles' | 'lines'> {
  const drawnPinIds = new Set(placements.map(({ pin }) => pin.id));
  const displacedPlacements = placements.filter((placement) => placement.isDisplaced);

  const areaCircles = areas
    .filter(({ pinId }) => pinId === undefined || drawnPinIds.has(pinId))
    .map(({ tone, pinId, ...geometry }) => ({
      ...geometry,
      ...getAreaColors(theme, tone),
    }));
  const positionDots = displacedPlacements.map(({ pin }) => ({
    id: `position-${pin.id}`,
    center: pin.coordinate,
    radiusM: POSITION_DOT_RADIUS * getMetersPerPoint(camera),
    fillColor: getPinColor(theme, pin.tone),
    strokeColor: theme.colors.surface,
  }));
  const lines = displacedPlacements.map(({ pin, displayCoordinate }) => ({
    id: `line-${pin.id}`,
    start: pin.coordinate,
    end: displayCoordinate,
    color: getPinColor(theme, pin.tone),
  }));
  return { circles: [...areaCircles, ...positionDots], lines };
}
