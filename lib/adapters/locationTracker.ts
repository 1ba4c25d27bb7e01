import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationFix } from '@lib/domain/trackDistance';
import type { LocationAccess, LocationTracker } from '@lib/services/LocationTracker';
import { createRouteRecorder } from '@lib/storage/routeRecorder';

const TASK_NAME = 'trip-tracking';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  // The default targets 100 m, and fixes worse than 50 m are dropped.
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.AutomotiveNavigation,
  timeInterval: 1000,
  // Fixes keep arriving while parked, so that silence always means a lost signal.
  distanceInterval: 0,
  // iOS defaults to true, and a paused recording resumes only when the app is opened.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Tracking your drive',
    notificationBody: 'Open Milewright to stop and save the trip.',
    killServiceOnDestroy: false,
  },
};

const routeRecorder = createRouteRecorder(AsyncStorage);

function toFix({ timestamp, coords }: Location.LocationObject): LocationFix {
  return {
    timestampMs: timestamp,
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyMeters: coords.accuracy,
    speedMetersPerSecond: coords.speed,
  };
}

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

// At module scope because a headless launch mounts no views, and an event for an undefined task
// unregisters that task.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    // An error event has no fixes. The screen reports the silence and its cause.
    if (error) return;
    const isRecording = await routeRecorder.recordFixes(data.locations.map(toFix));
    if (!isRecording) await stopUpdates();
  },
);

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted) {
    return permission.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/** "While using" permission suffices, because recording always starts in the foreground. */
export function createLocationTracker(): LocationTracker {
  return {
    getAccess,
    async requestAccess() {
      await Location.requestForegroundPermissionsAsync();
      const access = await getAccess();
      return access === 'undetermined' ? 'denied' : access;
    },
    start: () => Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS),
    async stop() {
      await stopUpdates();
      await routeRecorder.waitUntilIdle();
    },
    subscribe: routeRecorder.subscribe,
  };
}
