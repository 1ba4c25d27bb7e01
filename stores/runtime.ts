import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Services } from '@lib/services/Services';
import { Database } from '@lib/storage/Database';

import { type DataState, INITIAL_DATA_STATE } from './dataState';
import { createDiagnosisStore } from './diagnosisStore';
import { createPurchaseStore } from './purchaseStore';
import { createReminderStore } from './reminderStore';
import { createSummaryStore } from './summaryStore';
import { createTrackingStore } from './trackingStore';

/** The services and stores of one run of the app. Every action takes it as its first parameter. */
export function createRuntime(services: Services) {
  return {
    services,
    database: new Database(services.keyValueStore),
    /** Serializes all use of `database`. */
    databaseMutex: new Mutex(),
    /** Photos of deleted records, kept while the deletion can be undone. */
    retainedPhotoIds: new Set<string>(),
    dataStore: createStore<DataState>(() => INITIAL_DATA_STATE),
    /** The time that screens render with. It advances on foreground and at midnight. */
    clockStore: createStore(() => ({ nowMs: Date.now() })),
    diagnosisStore: createDiagnosisStore(),
    purchaseStore: createPurchaseStore(),
    reminderStore: createReminderStore(),
    summaryStore: createSummaryStore(),
    trackingStore: createTrackingStore(),
  };
}

export type AppRuntime = ReturnType<typeof createRuntime>;
