import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { readRoute, writeOpenTrip } from '@lib/storage/openTripStorage';

import { createLocationTracker } from './locationTracker';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

// Importing the adapter defined the task; no tracker exists yet, as in a headless launch.
const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];

const taskEvent = {
  error: null,
  data: {
    locations: [
      { timestamp: 2000, coords: { latitude: 39.7, longitude: -84.2, accuracy: 5, speed: 12 } },
    ],
  },
};

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
});

test('stores fixes in a headless launch', async () => {
  await writeOpenTrip(AsyncStorage, {
    tripId: 'trip-1',
    vehicleId: 'vehicle-1',
    date: '2026-12-18',
    startedAtMs: 1000,
    measurement: null,
  });

  await runTask(taskEvent);

  expect(await readRoute(AsyncStorage)).toEqual([
    {
      timestampMs: 2000,
      latitude: 39.7,
      longitude: -84.2,
      accuracyMeters: 5,
      speedMetersPerSecond: 12,
    },
  ]);
});

test('stops updates that arrive without an open trip', async () => {
  await runTask(taskEvent);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test('keeps running after an error event', async () => {
  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('starts precise updates that continue with the screen locked', async () => {
  await createLocationTracker().start();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
    }),
  );
});

test('does not stop updates that are not running, which would throw', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  await createLocationTracker().stop();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['denied', { granted: false, status: 'denied' }],
  ['denied', { granted: false, status: 'undetermined' }],
])('reports %s after a prompt that ends in %j', async (expectedAccess, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await createLocationTracker().requestAccess()).toBe(expectedAccess);
});

test('reports location switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await createLocationTracker().getAccess()).toBe('servicesOff');
});
