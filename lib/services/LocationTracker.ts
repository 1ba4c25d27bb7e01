export interface LocationTracker {
  start(): Promise<void>;
  stop(): Promise<void>;
}
