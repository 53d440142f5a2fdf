import type { Tone } from '../constants/theme';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** A north-up view from directly above. */
export interface MapCamera {
  center: Coordinate;
  /** Points per degree of longitude. */
  scale: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** A number or initials. */
  label: string;
  accessibilityLabel: string;
  tone: Tone;
  isSelected?: boolean;
  /** Whether the marker stands for several pins. */
  isCluster?: boolean;
  onPress?: () => void;
}

export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapLine {
  id: string;
  start: Coordinate;
  end: Coordinate;
  color: string;
}

/** The device's map does no layout. The z-order is `circles`, then `lines`, then `markers`. */
export interface PinMapProps {
  size: MapSize;
  camera: MapCamera;
  /** Called with the resulting camera when a gesture or an animation ends. */
  onCameraChange: (camera: MapCamera) => void;
  circles: MapCircle[];
  lines: MapLine[];
  markers: MapMarker[];
}
