import { NavigationContainer } from '@react-navigation/native';
import { buildClockEvent, buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { ClockEventMap } from '../../src/components/maps/ClockEventMap';
import { lightTheme } from '../../src/constants/theme';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { NativePinMap } from '../../src/services/native/NativePinMap';
import { flushPendingWork, pressButton } from '../support/actions';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="line" {...props} />,
  };
});

const VENUE = { latitude: -33.8587, longitude: 151.2086 };
const CITY_REGION = { ...VENUE, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const FULL_DAY = buildWorkPeriod({ start: '09:00', end: '17:00', breaks: [['12:00', '12:30']] });

function Providers({ children }) {
  return (
    <ServicesContext value={{ PinMap: NativePinMap }}>
      <ThemeProvider theme={lightTheme}>
        <NavigationContainer>{children}</NavigationContainer>
      </ThemeProvider>
    </ServicesContext>
  );
}

async function renderMap(clockEvents = FULL_DAY, props = {}) {
  render(<ClockEventMap clockEvents={clockEvents} {...props} />, { wrapper: Providers });
  await flushPendingWork();
}

async function emitMapEvent(name, payload?) {
  fireEvent(screen.getByTestId('map'), name, payload);
  await flushPendingWork();
}

async function renderReadyMap(clockEvents = FULL_DAY) {
  await renderMap(clockEvents);
  await emitMapEvent('mapReady');
  await emitMapEvent('layout');
}

function listPropValues(testId, propName) {
  return screen.queryAllByTestId(testId).map((element) => element.props[propName]);
}

beforeEach(() => {
  mockAnimateToRegion.mockClear();
  Constants.executionEnvironment = 'bare';
  Constants.expoConfig = { extra: { hasAndroidMapsKey: true } };
});

describe('pins', () => {
  it('numbers the events in order', async () => {
    await renderMap();

    expect(listPropValues('marker', 'accessibilityLabel')).toEqual([
      '1. Clocked on',
      '2. Break started',
      '3. Break ended',
      '4. Clocked off',
    ]);
  });

  it('skips the number of an event with no position', async () => {
    await renderMap([{ ...FULL_DAY[0], lat: null, lng: null }, FULL_DAY[3]]);

    expect(listPropValues('marker', 'accessibilityLabel')).toEqual(['2. Clocked off']);
  });

  it('shows a notice instead of the map when no event has a position', async () => {
    await renderMap([buildClockEvent({ lat: null, lng: null })]);

    expect(screen.getByText('No locations recorded')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('uses green for on, orange for breaks and red for off', async () => {
    await renderMap();

    expect(listPropValues('line', 'strokeColor')).toEqual([
      '#17753F',
      '#BA5C00',
      '#BA5C00',
      '#B3261E',
    ]);
  });

  it('joins a displaced pin to its true position', async () => {
    await renderMap();

    expect(listPropValues('line', 'coordinates')[0]).toEqual([
      VENUE,
      screen.getByLabelText('1. Clocked on').props.coordinate,
    ]);
  });

  it('draws the accuracy as a translucent circle in metres', async () => {
    await renderMap([buildClockEvent({ accuracyM: 25 })]);

    expect(screen.getByTestId('circle').props).toMatchObject({
      center: VENUE,
      radius: 25,
      fillColor: '#17753F1F',
    });
  });

  it('passes the id of a pressed pin to onSelectEvent', async () => {
    const onSelectEvent = jest.fn();
    await renderMap(FULL_DAY, { onSelectEvent });

    fireEvent.press(screen.getByLabelText('4. Clocked off'));

    expect(onSelectEvent).toHaveBeenCalledWith(FULL_DAY[3].id);
  });
});

describe('camera', () => {
  it.each(['mapReady', 'layout'])('does not move after only the %s event', async (eventName) => {
    await renderMap();

    await emitMapEvent(eventName);

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('fits the pins once ready, whatever region the map reported before', async () => {
    await renderMap();
    const { initialRegion } = screen.getByTestId('map').props;

    await emitMapEvent('regionChangeComplete', CITY_REGION);
    await emitMapEvent('mapReady');
    await emitMapEvent('layout');

    expect(mockAnimateToRegion.mock.calls).toEqual([[initialRegion, 250]]);
  });

  it('keeps the region from a gesture when a pin is selected', async () => {
    await renderReadyMap();
    mockAnimateToRegion.mockClear();

    await emitMapEvent('regionChangeComplete', CITY_REGION);
    screen.rerender(<ClockEventMap clockEvents={[...FULL_DAY]} selectedEventId={FULL_DAY[0].id} />);

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('returns to the fitted region on "Show all pins"', async () => {
    await renderReadyMap();
    const { initialRegion } = screen.getByTestId('map').props;
    await emitMapEvent('regionChangeComplete', CITY_REGION);

    await pressButton('Show all pins');

    expect(mockAnimateToRegion).toHaveBeenNthCalledWith(2, initialRegion, 250);
  });

  it('spreads separate pins once zooming out makes them overlap', async () => {
    await renderReadyMap([FULL_DAY[0], { ...FULL_DAY[3], lng: 151.21 }]);
    expect(screen.queryAllByTestId('line')).toHaveLength(0);

    await emitMapEvent('regionChangeComplete', CITY_REGION);

    expect(screen.queryAllByTestId('line')).toHaveLength(2);
  });
});

describe('without a Google Maps key', () => {
  beforeEach(() => {
    Constants.expoConfig = {};
  });

  it('replaces the map with a notice only on Android', async () => {
    await renderMap();

    expect({
      hasMap: screen.queryByTestId('map') !== null,
      hasNotice: screen.queryByText('Map not available') !== null,
    }).toEqual({ hasMap: Platform.OS === 'ios', hasNotice: Platform.OS === 'android' });
  });

  it('shows the map in Expo Go', async () => {
    Constants.executionEnvironment = 'storeClient';

    await renderMap();

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});
