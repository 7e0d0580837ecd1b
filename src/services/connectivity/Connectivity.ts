export interface Connectivity {
  /** Reports the current state once it is known, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
