import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { onSnapshot } from 'firebase/firestore';

import { MapScreen } from '@/app/map/MapScreen';
import { DAY, SECOND } from '@/domain/time';
import { useCentres } from '@/hooks/map/useCentres';
import { queryClient } from '@/services/queryClient';
import { centresStore, openCentres } from '@/stores/centres';
import { NO_CENTRES } from '@/stores/centresStorage';

import { sampleCentres } from '../../dev/seed/centres';
import { renderScreen } from './support/renderScreen';

jest.mock('@/services/backend', () => ({ backend: () => ({}) }));
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  collection: jest.fn(),
  limit: (pageSize) => ({ pageSize }),
  query: (...constraints) => constraints.at(-1),
  onSnapshot: jest.fn(() => () => {}),
}));

const [sample] = sampleCentres();

function getListener() {
  const [{ pageSize }, , onNext, onError] = (onSnapshot as jest.Mock).mock.lastCall;
  return { pageSize, onNext, onError };
}

function emitSnapshot(documentCount: number, fromCache = false) {
  const docs = Array.from({ length: documentCount }, (_, index) => ({
    id: `centre-${index}`,
    data: () => ({ ...sample, status: 'approved' }),
    get: () => ({ seconds: 1, nanoseconds: 0 }),
  }));
  return act(async () => getListener().onNext({ docs, metadata: { fromCache } }));
}

const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * SECOND));

beforeEach(async () => {
  jest.useFakeTimers();
  queryClient.clear();
  await openCentres();
  centresStore.setState(NO_CENTRES);
});

test.each([
  ['a listener error', () => act(async () => getListener().onError(new Error('unavailable')))],
  ['an empty cached snapshot', () => emitSnapshot(0, true)],
  ['a cached snapshot with documents', () => emitSnapshot(3, true)],
])('%s changes neither the stored list nor its age', async (_, emitEvent) => {
  const checkedAt = Date.now() - DAY;
  centresStore.setState({ centres: [sample], checkedAt });
  const { result } = renderHook(useCentres);
  await emitEvent();
  await advanceSeconds(11);
  expect(result.current).toMatchObject({ data: [sample], keptSince: checkedAt });
});

test('a slow download has the loading status until its last page', async () => {
  const { result } = renderHook(useCentres);
  for (let page = 0; page < 2; page += 1) {
    await emitSnapshot(getListener().pageSize);
    await advanceSeconds(40);
    expect(result.current.status).toBe('loading');
  }
  await emitSnapshot(1);
  expect(result.current.status).toBe('ready');
});

test('a download that stalls between pages gets the offline status', async () => {
  const { result } = renderHook(useCentres);
  await emitSnapshot(getListener().pageSize);
  await advanceSeconds(61);
  expect(result.current.status).toBe('offline');
});

test('Add office is reachable offline with an expired list', async () => {
  centresStore.setState({ centres: [sample], checkedAt: Date.now() - 8 * DAY });
  const { currentRoute } = renderScreen(MapScreen, { parts: { MapView: null }, routes: ['AddOffice'] });
  await advanceSeconds(11);
  expect(screen.getByText('The saved list is out of date')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByLabelText('Add office')));
  expect(currentRoute().name).toBe('AddOffice');
});
