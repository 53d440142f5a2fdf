import { minBy } from 'es-toolkit/array/minBy';
import { partition } from 'es-toolkit/array/partition';
import { pull } from 'es-toolkit/array/pull';
import { sortBy } from 'es-toolkit/array/sortBy';

import { MIN_TOUCH_TARGET } from '../../constants/theme';
import type { Coordinate, MapCamera, MapSize } from '../../services/PinMap';
import { calculateDistance, type Point, toCoordinate, toPoint } from './mapProjection';

export const MAP_HEIGHT = 280;
export const PIN_DIAMETER = 32;
export const PIN_TOUCH_DIAMETER = MIN_TOUCH_TARGET;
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

/** Pins that would overlap, with the disc that they occupy. */
interface PinGroup<Pin> extends Disc {
  members: { pin: Pin; index: number; point: Point }[];
  /** Whether one marker replaces the pins. Otherwise they are spread out. */
  isCluster?: boolean;
}

export interface PinLayout<Pin> {
  /** `displayCoordinate` differs from the pin's own coordinate only if `isDisplaced`. */
  placements: { pin: Pin; displayCoordinate: Coordinate; isDisplaced: boolean }[];
  /** Groups that have no room to spread out. */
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

function getSpreadRadius(pinCount: number): number {
  return getSpreadOffset(pinCount - 1, pinCount).distance + PIN_DIAMETER / 2;
}

function areOverlapping(left: Disc, right: Disc): boolean {
  return calculateDistance(left, right) < left.radius + right.radius;
}

/** Merges `groups` until none overlap. `getRadius` gives a merged group's radius. */
function mergeGroups<Pin>(
  groups: PinGroup<Pin>[],
  getRadius: (pinCount: number) => number,
): PinGroup<Pin>[] {
  const mergedGroups: PinGroup<Pin>[] = [];

  function addGroup(group: PinGroup<Pin>): void {
    const neighbor = mergedGroups.find((candidate) => areOverlapping(candidate, group));
    if (!neighbor) {
      mergedGroups.push(group);
      return;
    }
    mergedGroups.splice(mergedGroups.indexOf(neighbor), 1);
    const members = neighbor.members.concat(group.members);
    const weight = group.members.length / members.length;
    // The merged group has moved and may have grown, so it can overlap another.
    addGroup({
      members,
      x: neighbor.x + (group.x - neighbor.x) * weight,
      y: neighbor.y + (group.y - neighbor.y) * weight,
      radius: getRadius(members.length),
    });
  }

  groups.forEach(addGroup);
  return mergedGroups;
}

/** Merges adjacent pins into clusters, then spreads out each cluster that has room. */
function clusterGroups<Pin>(singlePinGroups: PinGroup<Pin>[]): PinGroup<Pin>[] {
  const groups = mergeGroups(singlePinGroups, () => PIN_TOUCH_DIAMETER / 2);
  for (const [index, group] of groups.entries()) {
    const expandedGroup = { ...group, radius: getSpreadRadius(group.members.length) };
    const canExpand =
      group.members.length <= MAX_SPIRAL_PIN_COUNT &&
      groups.every((other) => other === group || !areOverlapping(other, expandedGroup));
    groups[index] = canExpand ? expandedGroup : { ...group, isCluster: true };
  }
  return groups;
}

/** Partitions `pins` into groups that do not overlap. Pins that fit one spiral form no cluster. */
export function groupPins<Pin extends Positioned>(pins: Pin[], camera: MapCamera): PinGroup<Pin>[] {
  const singlePinGroups = pins.map((pin, index) => {
    const point = toPoint(pin.coordinate, camera);
    return { x: point.x, y: point.y, radius: PIN_DIAMETER / 2, members: [{ pin, index, point }] };
  });
  return pins.length <= MAX_SPIRAL_PIN_COUNT
    ? mergeGroups(singlePinGroups, getSpreadRadius)
    : clusterGroups(singlePinGroups);
}

function listSpreadPoints({ x, y, members }: PinGroup<unknown>): Point[] {
  return members.map((_, index) => {
    const { distance, angle } = getSpreadOffset(index, members.length);
    return { x: x + distance * Math.sin(angle), y: y - distance * Math.cos(angle) };
  });
}

/**
 * Gives each pin the nearest free point, outermost pin first, so that few of their lines cross.
 * Distances are rounded so that coincident pins tie, and take the points in order.
 */
function spreadGroup<Pin>(group: PinGroup<Pin>, camera: MapCamera): PinLayout<Pin>['placements'] {
  const freePoints = listSpreadPoints(group);
  const outermostFirst = sortBy(group.members, [
    ({ point }) => -Math.round(calculateDistance(group, point)),
    'index',
  ]);
  const assignments = outermostFirst.map((member) => {
    const displayPoint =
      minBy(freePoints, (point) => Math.round(calculateDistance(member.point, point))) ?? group;
    pull(freePoints, [displayPoint]);
    return { ...member, displayPoint };
  });

  return sortBy(assignments, ['index']).map(({ pin, displayPoint }) => ({
    pin,
    displayCoordinate: toCoordinate(displayPoint, camera),
    isDisplaced: group.members.length > 1,
  }));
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
  const [clusteredGroups, expandedGroups] = partition(
    groupPins(nearbyPins, camera),
    (group) => group.isCluster === true,
  );
  return {
    placements: expandedGroups.flatMap((group) => spreadGroup(group, camera)),
    clusters: clusteredGroups.map((group) => ({
      coordinate: toCoordinate(group, camera),
      pinCount: group.members.length,
    })),
  };
}
