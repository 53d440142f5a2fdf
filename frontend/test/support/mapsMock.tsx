import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * react-native-maps, for one map whose children all render whenever it does. As in Fabric, a commit
 * removes children from last to first, then inserts from first to last. On Android, `safeAddFeature` in
 * MapView.java overwrites the entry at the index, and `removeFeatureAt` erases whichever entry is there.
 */
export function createMapsMock(platform) {
  const drawnFeatures = new Set();
  const nativeFeatures = [];
  let mountedChildren = [];
  let committedChildren = [];

  function applyCommit() {
    for (const [index, child] of [...mountedChildren.entries()].reverse()) {
      if (!committedChildren.includes(child))
        drawnFeatures.delete(nativeFeatures.splice(index, 1)[0]);
    }
    for (const [index, child] of committedChildren.entries()) {
      if (mountedChildren.includes(child)) continue;
      nativeFeatures.splice(index, platform === 'android' ? 1 : 0, child);
      drawnFeatures.add(child);
    }
    mountedChildren = committedChildren;
    committedChildren = [];
  }

  function Feature({ accessibilityLabel }) {
    const labelRef = useRef(accessibilityLabel);
    useLayoutEffect(() => void committedChildren.push(labelRef));
    return null;
  }

  function MapView({ children }) {
    useLayoutEffect(applyCommit);
    return <View>{children}</View>;
  }

  return {
    listDrawnPins: () => [...drawnFeatures].flatMap((labelRef) => labelRef.current ?? []),

    __esModule: true,
    default: MapView,
    Circle: Feature,
    Marker: Feature,
    Polyline: Feature,
  };
}
