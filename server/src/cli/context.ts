import type {Clock} from '../clock';
import type {Database} from '../database/connection';
import type {ReportProgress} from '../progress';

/** What each capability's commands receive from the entry point. */
export interface CommandContext {
  clock: Clock;
  /** Connects, migrates, runs `action` and disconnects. */
  runWithDatabase: <T>(action: (database: Database) => Promise<T>) => Promise<T>;
  /** Writes one line to standard output with control characters escaped. */
  printLine: (text: string) => void;
  /** Draws a progress bar on standard error. */
  reportProgress: ReportProgress;
}
