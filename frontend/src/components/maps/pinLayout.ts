import { partition, sortBy } from 'es-toolkit/array';

import type { Coordinate, MapCamera, MapSize } from '../../services/PinMap';
import { calculateDistance, type Point, toCoordinate, toPoint } from './mapProjection';

export const MAP_HEIGHT = 280;
export const PIN_DIAMETER = 32;
export const PIN_TOUCH_DIAMETER = 44;
const MIN_RING_RADIUS = 48;
const MAX_RING_PIN_COUNT = 10;
const SPIRAL_SPACING = PIN_DIAMETER + 3;
/** A longer spiral would not fit `MAP_HEIGHT`. */
const MAX_SPIRAL_PIN_COUNT = 28;

export interface Positioned {
  coordinate: Coordinate;
}

/** A disc on the screen, in points. */
export interface Disc extends Point {
  radius: number;
}

/** Pins that would overlap, with the disc that they occupy once they are spread out. */
interface PinGroup<Pin> extends Disc {
  members: { pin: Pin; index: number }[];
}

export interface PinLayout<Pin> {
  /** `displayCoordinate` differs from the pin's own coordinate only if `isDisplaced`. */
  placements: { pin: Pin; displayCoordinate: Coordinate; isDisplaced: boolean }[];
  /** Groups with too many pins to spread out. */
  clusters: { coordinate: Coordinate; pinCount: number }[];
}

/** Returns a pin's offset from the centre of its group: clockwise on a ring, or else a spiral. */
function getSpreadOffset(index: number, pinCount: number): { distance: number; angle: number } {
  if (pinCount === 1) return { distance: 0, angle: 0 };
  if (pinCount <= MAX_RING_PIN_COUNT) {
    const angleStep = (2 * Math.PI) / pinCount;
    const distance = Math.max(MIN_RING_RADIUS, PIN_TOUCH_DIAMETER / 2 / Math.sin(angleStep / 2));
    return { distance, angle: (index - 0.5) * angleStep };
  }
  // An Archimedean spiral whose turns, and the pins along them, are SPIRAL_SPACING apart.
  const turnCount = Math.sqrt(1 + index / Math.PI);
  return { distance: turnCount * SPIRAL_SPACING, angle: turnCount * 2 * Math.PI };
}

function getGroupRadius(pinCount: number): number {
  if (pinCount > MAX_SPIRAL_PIN_COUNT) return PIN_TOUCH_DIAMETER / 2;
  return getSpreadOffset(pinCount - 1, pinCount).distance + PIN_DIAMETER / 2;
}

function mergeGroups<Pin>(left: PinGroup<Pin>, right: PinGroup<Pin>): PinGroup<Pin> {
  const members = left.members.concat(right.members);
  const rightWeight = right.members.length / members.length;
  return {
    members,
    x: left.x + (right.x - left.x) * rightWeight,
    y: left.y + (right.y - left.y) * rightWeight,
    radius: getGroupRadius(members.length),
  };
}

/** A merged group is larger, so it is added again in case it now overlaps another. */
function addGroup<Pin>(groups: PinGroup<Pin>[], newGroup: PinGroup<Pin>): PinGroup<Pin>[] {
  const overlappingGroup = groups.find(
    (group) => calculateDistance(group, newGroup) < group.radius + newGroup.radius,
  );
  if (!overlappingGroup) return [...groups, newGroup];
  return addGroup(
    groups.filter((group) => group !== overlappingGroup),
    mergeGroups(overlappingGroup, newGroup),
  );
}

/** Partitions `pins` into groups whose discs do not overlap. */
export function groupPins<Pin extends Positioned>(pins: Pin[], camera: MapCamera): PinGroup<Pin>[] {
  return pins
    .map((pin, index) => ({
      ...toPoint(pin.coordinate, camera),
      radius: getGroupRadius(1),
      members: [{ pin, index }],
    }))
    .reduce<PinGroup<Pin>[]>(addGroup, []);
}

function spreadGroup<Pin>(group: PinGroup<Pin>, camera: MapCamera): PinLayout<Pin>['placements'] {
  return sortBy(group.members, ['index']).map(({ pin }, index) => {
    const { distance, angle } = getSpreadOffset(index, group.members.length);
    const point = {
      x: group.x + distance * Math.sin(angle),
      y: group.y - distance * Math.cos(angle),
    };
    return { pin, displayCoordinate: toCoordinate(point, camera), isDisplaced: distance > 0 };
  });
}

/**
 * Arranges `pins` so that none covers another. Pins more than half a map outside the view are left
 * out, which bounds the number of markers however many pins there are.
 */
export function layOutPins<Pin extends Positioned>(
  pins: Pin[],
  camera: MapCamera,
  size: MapSize,
): PinLayout<Pin> {
  const nearbyPins = pins.filter((pin) => {
    const { x, y } = toPoint(pin.coordinate, camera);
    return Math.abs(x) <= size.width && Math.abs(y) <= size.height;
  });
  const [largeGroups, smallGroups] = partition(
    groupPins(nearbyPins, camera),
    (group) => group.members.length > MAX_SPIRAL_PIN_COUNT,
  );
  return {
    placements: smallGroups.flatMap((group) => spreadGroup(group, camera)),
    clusters: largeGroups.map((group) => ({
      coordinate: toCoordinate(group, camera),
      pinCount: group.members.length,
    })),
  };
}
