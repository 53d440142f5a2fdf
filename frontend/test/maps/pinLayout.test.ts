import fc from 'fast-check';

import { fitCamera } from '../../src/components/maps/cameraFit';
import {
  calculateDistance,
  getMetersPerPoint,
  toPoint,
} from '../../src/components/maps/mapProjection';
import { layOutPins } from '../../src/components/maps/pinLayout';

const SIZE = { width: 320, height: 280 };
const VENUE = { latitude: -33.8587, longitude: 151.2086 };
const CAMERA = { center: VENUE, scale: 200_000 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function buildPin(latitudeOffset = 0, longitudeOffset = 0) {
  return {
    coordinate: {
      latitude: VENUE.latitude + latitudeOffset,
      longitude: VENUE.longitude + longitudeOffset,
    },
  };
}

function buildCoincidentPins(pinCount) {
  return Array.from({ length: pinCount }, () => buildPin());
}

function listMarkerPoints(pins, camera) {
  const { placements, clusters } = layOutPins(pins, camera, SIZE);
  return [
    ...placements.map((placement) => toPoint(placement.displayCoordinate, camera)),
    ...clusters.map((cluster) => toPoint(cluster.coordinate, camera)),
  ];
}

function getMinDistance(points) {
  return Math.min(
    ...points.flatMap((start, index) =>
      points.slice(index + 1).map((end) => calculateDistance(start, end)),
    ),
  );
}

const offsetArbitrary = fc.integer({ min: -100, max: 100 });
const pinsArbitrary = fc
  .tuple(
    fc.constantFrom(1e-6, 1e-5, 1e-3, 0.1),
    fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {
      minLength: 1,
      maxLength: 80,
      size: 'max',
    }),
  )
  .map(([degreesPerUnit, offsets]) =>
    offsets.map(([north, east]) => buildPin(north * degreesPerUnit, east * degreesPerUnit)),
  );

describe('toPoint', () => {
  it('puts 0.001 degrees north 111 m above the centre', () => {
    const { y } = toPoint(buildPin(0.001).coordinate, CAMERA);

    expect(y * getMetersPerPoint(CAMERA)).toBeCloseTo(-111.3, 1);
  });
});

describe('layOutPins', () => {
  it('leaves pins that do not overlap at their positions', () => {
    const points = listMarkerPoints([buildPin(), buildPin(0, 0.0005)], CAMERA);

    expect(points.map(({ x }) => Math.round(x))).toEqual([0, 100]);
  });

  it('spreads four coincident pins clockwise from the top left', () => {
    const points = listMarkerPoints(buildCoincidentPins(4), CAMERA);

    expect(points.map(({ x, y }) => [Math.round(x), Math.round(y)])).toEqual([
      [-34, -34],
      [34, -34],
      [34, 34],
      [-34, 34],
    ]);
  });

  it('displaces an overlapping pin towards its own side', () => {
    const [eastPoint, westPoint] = listMarkerPoints(
      [buildPin(0, 0.00005), buildPin(0, -0.00005)],
      CAMERA,
    );

    expect([Math.round(eastPoint.x), Math.round(westPoint.x)]).toEqual([48, -48]);
  });

  it.each([2, 10, 11, 28])('keeps %i coincident pins a pin diameter apart', (pinCount) => {
    const points = listMarkerPoints(buildCoincidentPins(pinCount), CAMERA);

    expect(points).toHaveLength(pinCount);
    expect(getMinDistance(points)).toBeGreaterThanOrEqual(32);
  });

  it('replaces 29 coincident pins with a cluster', () => {
    expect(layOutPins(buildCoincidentPins(29), CAMERA, SIZE)).toMatchObject({
      placements: [],
      clusters: [{ pinCount: 29 }],
    });
  });

  it('gives two sites 100 points apart a cluster each', () => {
    const pins = Array.from({ length: 100 }, (_, index) => buildPin(0, (index % 2) * 0.0005));

    expect(layOutPins(pins, CAMERA, SIZE).clusters).toMatchObject([
      { pinCount: 50 },
      { pinCount: 50 },
    ]);
  });

  it('keeps a pin 50 points from a crowded site out of its cluster', () => {
    const remotePin = buildPin(0, 0.00025);

    const { placements } = layOutPins([remotePin, ...buildCoincidentPins(100)], CAMERA, SIZE);

    expect(placements).toMatchObject([{ pin: remotePin, isDisplaced: false }]);
  });

  it('omits a pin far outside the view', () => {
    expect(listMarkerPoints([buildPin(1)], CAMERA)).toEqual([]);
  });

  it('never overlaps two markers', () => {
    fc.assert(
      fc.property(pinsArbitrary, (pins) => {
        const points = listMarkerPoints(pins, fitCamera(pins, [], SIZE));

        expect(getMinDistance(points)).toBeGreaterThan(31.99);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('draws or counts every pin once', () => {
    fc.assert(
      fc.property(pinsArbitrary, (pins) => {
        const { placements, clusters } = layOutPins(pins, fitCamera(pins, [], SIZE), SIZE);

        expect(clusters.reduce((sum, cluster) => sum + cluster.pinCount, placements.length)).toBe(
          pins.length,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('fitCamera', () => {
  it('keeps every marker wholly inside the map', () => {
    fc.assert(
      fc.property(pinsArbitrary, (pins) => {
        const points = listMarkerPoints(pins, fitCamera(pins, [], SIZE));

        expect(points.filter(({ x, y }) => Math.abs(x) > 144 || Math.abs(y) > 124)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('shows one pin at street scale', () => {
    expect(getMetersPerPoint(fitCamera([buildPin()], [], SIZE))).toBeCloseTo(0.4);
  });

  it('shows the whole of a 200 m circle', () => {
    const camera = fitCamera([buildPin()], [{ center: VENUE, radiusM: 200 }], SIZE);

    expect(SIZE.height * getMetersPerPoint(camera)).toBeGreaterThan(400);
  });

  it('does not zoom out to a 50 km circle', () => {
    const camera = fitCamera([buildPin()], [{ center: VENUE, radiusM: 50_000 }], SIZE);

    expect(SIZE.height * getMetersPerPoint(camera)).toBeLessThan(1500);
  });

  it('treats pins on both sides of the antimeridian as adjacent', () => {
    const pins = [179.9999, -179.9999].map((longitude) => ({
      coordinate: { latitude: -16.8, longitude },
    }));

    expect(getMetersPerPoint(fitCamera(pins, [], SIZE))).toBeCloseTo(0.4);
  });
});
