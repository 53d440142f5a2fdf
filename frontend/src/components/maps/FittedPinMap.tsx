import { isEqual } from 'es-toolkit/predicate/isEqual';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, useAppTheme } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { MapCamera, MapMarker } from '../../services/PinMap';
import { IconAction } from '../forms/IconAction';
import { Card } from '../layouts/Card';
import { fitCamera, isSameView, zoomCameraTo } from './cameraFit';
import { buildMapShapes, type MapArea } from './mapShapes';
import { layOutPins, MAP_HEIGHT } from './pinLayout';

interface FittedPinMapProps {
  /** At least one, each at its true position. */
  pins: MapMarker[];
  areas: MapArea[];
}

/** A map that opens on all of its pins and areas, and keeps each pin readable at any zoom. */
export function FittedPinMap({ pins, areas }: FittedPinMapProps): ReactNode {
  const { PinMap } = useServices();
  const theme = useAppTheme();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const size = useMemo(() => ({ width, height: MAP_HEIGHT }), [width]);
  const fittedCamera = useMemo(() => fitCamera(pins, areas, size), [pins, areas, size]);

  // A pan or a zoom lasts until different pins change the fitted camera.
  const [movement, setMovement] = useState<{ from: MapCamera; to: MapCamera }>();
  const camera = movement && isEqual(movement.from, fittedCamera) ? movement.to : fittedCamera;
  const moveCamera = (to: MapCamera): void => setMovement({ from: fittedCamera, to });

  const layout = useMemo(() => layOutPins(pins, camera, size), [pins, camera, size]);
  const pinMarkers = layout.placements.map(({ pin, displayCoordinate }) => ({
    ...pin,
    coordinate: displayCoordinate,
  }));
  const clusterMarkers = layout.clusters.map(({ coordinate, pinCount }, index): MapMarker => ({
    id: `cluster-${index}`,
    coordinate,
    label: String(pinCount),
    accessibilityLabel: `${pinCount} pins. Zoom in`,
    tone: 'primary',
    isCluster: true,
    onPress: () => moveCamera(zoomCameraTo(coordinate, camera)),
  }));

  return (
    <View
      style={[styles.map, { backgroundColor: theme.colors.surfaceVariant }]}
      // A screen that another one covers can be measured as 0 wide.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <PinMap
        size={size}
        camera={camera}
        onCameraChange={moveCamera}
        markers={[...pinMarkers, ...clusterMarkers]}
        {...buildMapShapes(layout, { areas, camera, theme })}
      />
      {!isSameView(camera, fittedCamera) && (
        <Card isPadded={false} style={styles.resetButton}>
          <IconAction
            icon="fit-to-screen-outline"
            label="Show all pins"
            onPress={() => moveCamera(fittedCamera)}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, overflow: 'hidden' },
  resetButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
});
