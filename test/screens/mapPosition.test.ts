import { act, renderHook } from '@testing-library/react-native';

import { useNearest } from '@/hooks/map/useNearest';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const {
  requestForegroundPermissionsAsync: permission,
  getLastKnownPositionAsync: lastKnown,
  getCurrentPositionAsync: newFix,
} = jest.requireMock('expo-location');
const FIX = { coords: { latitude: 55.79, longitude: 49.12 } };
const after = (milliseconds: number, value: unknown) => () =>
  new Promise((resolve) => setTimeout(resolve, milliseconds, value));
const wait = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function tapNearest() {
  const { result } = renderHook(() => useNearest(() => {}));
  await act(async () => result.current.locate());
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  permission.mockReset().mockResolvedValue({ granted: true });
  lastKnown.mockReset().mockResolvedValue(null);
  newFix.mockReset().mockResolvedValue(FIX);
});

test('a recent position is used with no new fix', async () => {
  lastKnown.mockResolvedValue(FIX);
  expect((await tapNearest()).current.origin).toEqual({ lat: 55.79, lng: 49.12 });
  expect(newFix).not.toHaveBeenCalled();
});

test.each([
  ['denied', () => permission.mockResolvedValue({ granted: false })],
  ['unavailable', () => permission.mockRejectedValue(new Error('No activity'))],
  ['unavailable', () => newFix.mockRejectedValue(new Error('Location services are off'))],
])('%s leads to the city search', async (citySearch, arrange) => {
  arrange();
  expect((await tapNearest()).current).toMatchObject({ citySearch, origin: null, locating: false });
});

test('a fix gets 10 s from the permission’s answer, and a later one is dropped', async () => {
  permission.mockImplementation(after(30_000, { granted: true }));
  newFix.mockImplementation(after(11_000, FIX));
  const result = await tapNearest();
  await wait(39_900);
  expect(result.current).toMatchObject({ locating: true, citySearch: null });
  await wait(5000);
  expect(result.current).toMatchObject({ locating: false, citySearch: 'unavailable', origin: null });
});

test('a fix that comes after the person turned to the city search changes nothing', async () => {
  newFix.mockImplementation(after(5000, FIX));
  const result = await tapNearest();
  act(() => result.current.openCitySearch());
  await wait(6000);
  expect(result.current).toMatchObject({ citySearch: 'chosen', origin: null });
});
