/** The last run of a job. `finishedAt` is null while it runs, and if its process was killed. */
export interface JobRun {
  name: string;
  startedAt: Date;
  finishedAt: Date | null;
  error: string | null;
}

export interface JobTables {
  jobRun: JobRun;
  /** At most one row: the SHA-256 of the tables that `refresh` last imported. */
  lastRefresh: {digest: string};
}
