import { useIsFocused } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Fragment, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, Polyline, type Region } from 'react-native-maps';

import { MapNotice } from '../../components/maps/MapNotice';
import { toCoordinate } from '../../components/maps/mapProjection';
import { MarkerBadge } from '../../components/maps/MarkerBadge';
import { useAppTheme } from '../../constants/theme';
import type { MapCamera, MapSize, PinMapProps } from '../PinMap';

const CAMERA_ANIMATION_MS = 250;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google Maps reads a span of 360 degrees as 0, and Apple Maps throws on a larger one. */
const MAX_LONGITUDE_DELTA = 359;

function toRegion(camera: MapCamera, { width, height }: MapSize): Region {
  const north = toCoordinate({ x: 0, y: -height / 2 }, camera).latitude;
  const south = toCoordinate({ x: 0, y: height / 2 }, camera).latitude;
  return {
    latitude: (north + south) / 2,
    longitude: camera.center.longitude,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(width / camera.scale, MAX_LONGITUDE_DELTA),
  };
}

function toCamera({ latitude, longitude, longitudeDelta }: Region, { width }: MapSize): MapCamera {
  // Android subtracts the west edge from the east, which is negative across the antimeridian.
  const longitudeSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { center: { latitude, longitude }, scale: width / longitudeSpan };
}

function renderFeatures({
  circles,
  lines,
  markers,
}: Pick<PinMapProps, 'circles' | 'lines' | 'markers'>): ReactElement[] {
  return [
    ...circles.map(({ id, radiusM, ...circleProps }) => (
      <Circle key={id} {...circleProps} radius={radiusM} strokeWidth={1} />
    )),
    ...lines.map(({ id, start, end, color }) => (
      <Polyline key={id} coordinates={[start, end]} strokeColor={color} strokeWidth={1.5} />
    )),
    ...markers.map((marker) => (
      // Android draws the view into a bitmap, so a marker whose appearance changes is mounted again.
      <Marker
        key={`${marker.id}/${marker.label}/${marker.isSelected}`}
        coordinate={marker.coordinate}
        anchor={CENTER_ANCHOR}
        zIndex={marker.isSelected ? 1 : 0}
        accessible
        accessibilityLabel={marker.accessibilityLabel}
        onPress={marker.onPress}
      >
        <MarkerBadge marker={marker} />
      </Marker>
    )),
  ];
}

function StreetMap({ size, camera, onCameraChange, ...shapes }: PinMapProps): ReactNode {
  const { dark } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const shownCameraRef = useRef<MapCamera>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Android ignores camera commands, and may report a default zoom, before onMapReady and onLayout.
  const isCameraReady = isMapReady && hasLayout;

  useEffect(() => {
    if (!isCameraReady || isEqual(camera, shownCameraRef.current)) return;
    shownCameraRef.current = camera;
    mapRef.current?.animateToRegion(toRegion(camera, size), CAMERA_ANIMATION_MS);
  }, [isCameraReady, camera, size]);

  function reportRegion(region: Region): void {
    if (!isCameraReady) return;
    shownCameraRef.current = toCamera(region, size);
    onCameraChange(shownCameraRef.current);
  }

  const features = renderFeatures(shapes);
  // On Android, a child inserted mid-list overwrites the library's record of the child at that index,
  // which then stays on the map. A new key removes every child before it appends the new list.
  const featureListKey = Platform.OS === 'android' ? features.map(({ key }) => key).join() : null;

  return (
    <MapView
      ref={mapRef}
      style={size}
      initialRegion={toRegion(camera, size)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onLayout={() => setHasLayout(true)}
      onRegionChangeComplete={reportRegion}
    >
      <Fragment key={featureListKey}>{features}</Fragment>
    </MapView>
  );
}

/** Google Maps crashes the app when it mounts without an API key. Expo Go has its own key. */
function isMapSupported(): boolean {
  return (
    Platform.OS !== 'android' ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig?.extra?.hasAndroidMapsKey === true
  );
}

export function NativePinMap(props: PinMapProps): ReactNode {
  const { dark } = useAppTheme();
  const isFocused = useIsFocused();
  if (!isMapSupported()) {
    return (
      <MapNotice
        minHeight={props.size.height}
        title="Map not available"
        message="This version of the app can’t show maps. Locations are still recorded."
      />
    );
  }
  // Android detaches a covered screen, and a detached map ignores the removal of a child.
  if (Platform.OS === 'android' && !isFocused) return null;

  // Android reads userInterfaceStyle only when the map mounts.
  return <StreetMap key={String(dark)} {...props} />;
}
