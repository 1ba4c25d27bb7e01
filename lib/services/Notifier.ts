export interface Notifier {
  requestPermission(): Promise<boolean>;
}
