export interface ShareTarget {
  /** Resolves when the text is handed over or the user cancels. Rejects if the target is missing or fails. */
  send(text: string): Promise<void>;
}
