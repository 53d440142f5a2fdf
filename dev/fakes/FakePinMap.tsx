import { Caption } from '@shiftlark/frontend/src/components/layouts/Caption';
import {
  calculateDistance,
  getMetersPerPoint,
  type Point,
  toPoint,
} from '@shiftlark/frontend/src/components/maps/mapProjection';
import { MarkerBadge } from '@shiftlark/frontend/src/components/maps/MarkerBadge';
import { PIN_TOUCH_DIAMETER } from '@shiftlark/frontend/src/components/maps/pinLayout';
import { spacing, useAppTheme } from '@shiftlark/frontend/src/constants/theme';
import type {
  MapCamera,
  MapCircle,
  MapLine,
  PinMapProps,
} from '@shiftlark/frontend/src/services/PinMap';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

const GROUND_COLORS = { light: '#E4EAE2', dark: '#1F2A2C' };
const LINE_WIDTH = 1.5;
const MAX_SCALE_BAR_WIDTH = 80;

function getCenteredStyle({ x, y }: Point, width: number, height = width): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

function ScaleBar({ camera }: { camera: MapCamera }): ReactNode {
  const borderColor = useAppTheme().colors.onSurfaceVariant;
  const maxLengthM = MAX_SCALE_BAR_WIDTH * getMetersPerPoint(camera);
  const powerOfTen = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = Number((Math.floor(maxLengthM / powerOfTen) * powerOfTen).toPrecision(1));
  return (
    <View aria-hidden style={styles.scale}>
      <Caption>{lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`}</Caption>
      <View
        style={[styles.scaleBar, { borderColor, width: lengthM / getMetersPerPoint(camera) }]}
      />
    </View>
  );
}

/** Draws the shapes to scale on a plain ground. It loads no tiles and has no gestures. */
export function FakePinMap({ size, camera, circles, lines, markers }: PinMapProps): ReactNode {
  const backgroundColor = GROUND_COLORS[useAppTheme().dark ? 'dark' : 'light'];

  function toViewPoint(coordinate: MapCamera['center']): Point {
    const { x, y } = toPoint(coordinate, camera);
    return { x: x + size.width / 2, y: y + size.height / 2 };
  }

  function getCircleStyle({ center, radiusM, fillColor, strokeColor }: MapCircle): ViewStyle {
    const radius = radiusM / getMetersPerPoint(camera);
    return {
      ...getCenteredStyle(toViewPoint(center), 2 * radius),
      borderRadius: radius,
      borderWidth: 1,
      borderColor: strokeColor,
      backgroundColor: fillColor,
    };
  }

  function getLineStyle(line: MapLine): ViewStyle {
    const start = toViewPoint(line.start);
    const end = toViewPoint(line.end);
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return {
      ...getCenteredStyle(midpoint, calculateDistance(start, end), LINE_WIDTH),
      backgroundColor: line.color,
      transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` }],
    };
  }

  return (
    <View style={[size, { backgroundColor }]}>
      {circles.map((circle) => (
        <View key={circle.id} testID={circle.id} style={getCircleStyle(circle)} />
      ))}
      {lines.map((line) => (
        <View key={line.id} testID={line.id} style={getLineStyle(line)} />
      ))}
      <ScaleBar camera={camera} />
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID="map-marker"
          role="button"
          aria-label={marker.accessibilityLabel}
          aria-selected={marker.isSelected}
          onPress={marker.onPress}
          style={[
            getCenteredStyle(toViewPoint(marker.coordinate), PIN_TOUCH_DIAMETER),
            marker.isSelected && styles.selectedMarker,
          ]}
        >
          <MarkerBadge marker={marker} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  scaleBar: { height: 4, borderWidth: 1, borderTopWidth: 0 },
  selectedMarker: { zIndex: 1 },
});
