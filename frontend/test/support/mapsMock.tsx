import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * react-native-maps, for one map whose children all render whenever it does. As in Fabric, a commit
 * removes children from last to first, then inserts from first to last. On Android, `safeAddFeature` in
 * MapView.java overwrites the entry at the index, and `removeFeatureAt` erases whichever entry is there.
 * While `isDetached`, the Android map reports no children, so Fabric skips each removal.
 */
export function createMapsMock(platform) {
  const isAndroid = platform === 'android';
  const drawnFeatures = new Set();
  let nativeFeatures = [];
  let mountedChildren = [];
  let committedChildren = [];

  function addFeature(index, child) {
    nativeFeatures.splice(index, isAndroid ? 1 : 0, child);
    drawnFeatures.add(child);
  }

  function removeFeature(index) {
    if (isAndroid && mock.isDetached) return;
    drawnFeatures.delete(nativeFeatures.splice(index, 1)[0]);
  }

  function applyCommit() {
    for (const [index, child] of [...mountedChildren.entries()].reverse()) {
      if (!committedChildren.includes(child)) removeFeature(index);
    }
    for (const [index, child] of committedChildren.entries()) {
      if (!mountedChildren.includes(child)) addFeature(index, child);
    }
    mountedChildren = committedChildren;
    committedChildren = [];
  }

  function destroyMap() {
    drawnFeatures.clear();
    nativeFeatures = [];
    mountedChildren = [];
  }

  function Feature({ accessibilityLabel }) {
    const labelRef = useRef(accessibilityLabel);
    useLayoutEffect(() => void committedChildren.push(labelRef));
    return null;
  }

  function MapView({ children }) {
    useLayoutEffect(applyCommit);
    useLayoutEffect(() => destroyMap, []);
    return <View>{children}</View>;
  }

  const mock = {
    isDetached: false,
    listDrawnPins: () => [...drawnFeatures].flatMap((labelRef) => labelRef.current ?? []),

    __esModule: true,
    default: MapView,
    Circle: Feature,
    Marker: Feature,
    Polyline: Feature,
  };
  return mock;
}
