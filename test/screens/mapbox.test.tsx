import '@rnmapbox/maps/setup-jest';

import { Images, MapView } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, NativeModules, Platform } from 'react-native';

import { MapScreen } from '@/app/map/MapScreen';
import { PinSheet } from '@/app/offices/PinSheet';
import { usePendingPlaces } from '@/hooks/map/usePlaces';
import { withToken } from '@/phone/map/withToken';
import { applyChanges, centresStore, openCentres } from '@/stores/centres';
import { NO_CENTRES } from '@/stores/centresStorage';
import { mapFocusStore } from '@/stores/centresView';

import { renderScreen } from './support/renderScreen';

// Only the native side is replaced. Its events pass through the libraries' own JavaScript.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));
jest.mock('@/services/map/centres', () => ({ followCentres: () => () => {} }));
jest.mock('@/hooks/map/usePlaces', () => ({
  ...jest.requireActual('@/hooks/map/usePlaces'),
  usePendingPlaces: jest.fn(),
}));
jest.mock('@/services/call', () => ({
  call: async () => ({ lat: 55.79, lng: 49.12, exact: false, source: 'openStreetMap' }),
}));

const { RNMBXModule: mapbox, RNMBXShapeSourceModule: clusters, RNMBXCameraModule: camera } = NativeModules;
// Both platforms have this event, and the library's Jest setup leaves it out.
mapbox.EventTypes.CameraChanged = 'CameraChanged';

const common = {
  status: 'approved',
  address: 'Казань',
  countryCode: 'RU',
  lat: 55.79,
  lng: 49.12,
  phone: null,
  hours: null,
} as const;
const CENTRES = [
  { ...common, id: 'north', name: 'Север', type: 'regional' as const },
  { ...common, id: 'south', name: 'Юг', type: 'office' as const },
];
const geometry = { type: 'Point', coordinates: [49.12, 55.79] };

const native = (prop: string) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && prop in node.props)[0].props;
const emit = (event: string, payload: object) =>
  act(async () => native(event)[event]({ nativeEvent: { payload: JSON.stringify(payload) } }));
const tap = (properties: object) =>
  emit('onMapboxShapeSourcePress', { features: [{ type: 'Feature', geometry, properties }] });
const layOutMap = async () =>
  act(async () =>
    screen
      .UNSAFE_getByType(MapView)
      .findAll((node) => 'onLayout' in node.props)[0]
      .props.onLayout({ nativeEvent: { layout: { width: 390, height: 600 } } }),
  );

async function open(Tested, token: string | null = 'pk.token') {
  const opened = renderScreen(Tested, { parts: { MapView: withToken(token) } });
  await act(() => jest.advanceTimersByTimeAsync(50));
  if (screen.UNSAFE_queryByType(MapView)) await layOutMap();
  return opened;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mapbox.setAccessToken.mockResolvedValue('pk.token');
  mapFocusStore.setState(mapFocusStore.getInitialState());
  jest.mocked(usePendingPlaces).mockReturnValue([]);
  await openCentres();
  centresStore.setState(NO_CENTRES);
  await applyChanges(CENTRES, null, true);
});

test('the map mounts only after the token is set and telemetry is off', async () => {
  let accept;
  mapbox.setAccessToken.mockReturnValue(new Promise((resolve) => (accept = resolve)));
  await open(MapScreen);
  expect(mapbox.setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  await act(async () => accept());
  expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  await layOutMap();
  const { attributionEnabled, logoEnabled } = native('onCameraChanged');
  expect([attributionEnabled, logoEnabled]).toEqual([true, true]);
});

test('with no token Mapbox is never called, and the list stands alone', async () => {
  await open(MapScreen, null);
  expect(screen.getByText('2 centres')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Show the map')).toBeNull();
  expect(mapbox.setAccessToken).not.toHaveBeenCalled();
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('the source is clustered, and gets each centre with its type, longitude first', async () => {
  await open(MapScreen);
  const { shape, cluster } = native('onMapboxShapeSourcePress');
  expect(cluster).toBe(1);
  expect(JSON.parse(shape).features).toEqual([
    { type: 'Feature', geometry, properties: { id: 'north', kind: 'regional' } },
    { type: 'Feature', geometry, properties: { id: 'south', kind: 'office' } },
  ]);
});

describe('with a marker of each kind', () => {
  const getMarkerKinds = () =>
    JSON.parse(native('onMapboxShapeSourcePress').shape).features.map(({ properties }) => properties.kind);

  beforeEach(async () => {
    jest
      .mocked(usePendingPlaces)
      .mockReturnValue([{ ...common, id: 'own', name: 'Мой', type: 'office', pending: true }]);
    await applyChanges([{ ...common, id: 'west', name: 'Запад', type: 'representative' }], null, true);
    await open(MapScreen);
  });

  test('the source gets every kind', () => {
    expect(getMarkerKinds()).toEqual(['pending', 'representative', 'regional', 'office']);
  });

  test('each kind has a registered image', () => {
    const { images } = screen.UNSAFE_getByType(Images).props;
    for (const kind of getMarkerKinds()) expect(images[kind]).toBeTruthy();
  });
});

test('a tapped cluster is zoomed until it parts', async () => {
  clusters.getClusterExpansionZoom.mockResolvedValue({ data: 9 });
  await open(MapScreen);
  await tap({ cluster_id: 1, point_count: 2 });
  const stop = camera.updateCameraStop.mock.lastCall[1];
  expect([stop.zoom, JSON.parse(stop.centerCoordinate).geometry]).toEqual([9.5, geometry]);
});

test.each(['ios', 'android'] as const)('on %s, centres that no zoom parts are listed', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { parts } = await open(MapScreen);
  const { shape } = native('onMapboxShapeSourcePress');
  clusters.getClusterExpansionZoom.mockResolvedValue({ data: 18 });
  clusters.getClusterLeaves.mockResolvedValue({ data: platform === 'android' ? shape : JSON.parse(shape) });
  await tap({ cluster_id: 1, point_count: 2 });
  expect(screen.getByText('2 centres at this point')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Юг'));
  await act(async () => fireEvent.press(screen.getByLabelText('Directions')));
  expect(parts.openUrl).toHaveBeenCalledWith(expect.stringMatching(platform === 'ios' ? /^maps:/ : /^geo:/));
});

test('Android’s Back closes the sheet, which opens again and leaves the credits in view', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open(MapScreen);
  await tap({ id: 'north' });
  await act(async () => listen.mock.lastCall[1](undefined));
  expect(screen.queryByText('Север')).toBeNull();
  await tap({ id: 'north' });
  await act(async () =>
    fireEvent(screen.getByLabelText('Север'), 'layout', { nativeEvent: { layout: { height: 250 } } }),
  );
  const { logoPosition, attributionPosition } = native('onCameraChanged');
  expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(250);
});

describe('the pin', () => {
  const onConfirm = jest.fn();
  const Pin = () => (
    <PinSheet
      address="Казань"
      type="office"
      confirmed={null}
      earlier={null}
      onConfirm={onConfirm}
      onClose={() => {}}
    />
  );
  const confirm = () => screen.getByLabelText('Confirm the pin');

  test('is confirmed where the map was moved to', async () => {
    await open(Pin);
    expect(confirm()).toBeDisabled();
    expect(screen.getByText(/OpenStreetMap/)).toBeOnTheScreen();
    await emit('onCameraChanged', {
      properties: { center: [49.1, 55.8], zoom: 16 },
      gestures: { isGestureActive: true },
    });
    fireEvent.press(confirm());
    expect(onConfirm).toHaveBeenCalledWith({ lat: 55.8, lng: 49.1 });
  });

  test('is typed as coordinates when there is no token', async () => {
    await open(Pin, null);
    expect(confirm()).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Coordinates'), '55,8; 49,1');
    fireEvent.press(confirm());
    expect(onConfirm).toHaveBeenCalledWith({ lat: 55.8, lng: 49.1 });
  });
});
