/** Keeps the screen from turning off. No method rejects. */
export interface WakeLock {
  readonly acquire: () => Promise<void>;
  readonly release: () => Promise<void>;
}
