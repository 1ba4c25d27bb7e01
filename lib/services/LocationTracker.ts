import type { LocationFix } from '@lib/domain/trackDistance';

/** The reasons why the phone cannot measure a drive. */
export const LOCATION_PROBLEMS = ['denied', 'approximate', 'servicesOff'] as const;
export type LocationProblem = (typeof LOCATION_PROBLEMS)[number];

export type LocationAccess = 'granted' | 'undetermined' | LocationProblem;

export type FixListener = (fixes: readonly LocationFix[]) => void;

/**
 * Delivers GPS fixes, also while the screen is locked. The tracker itself appends them to the open
 * trip's stored route, because the system can run it without mounting the app.
 */
export interface LocationTracker {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt where the system still allows it. */
  requestAccess(): Promise<'granted' | LocationProblem>;
  /** Must be called in the foreground. Calling it while started is harmless. */
  start(): Promise<void>;
  /** Resolves once no write to the route is pending. Calling it while stopped is harmless. */
  stop(): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: FixListener): () => void;
}
