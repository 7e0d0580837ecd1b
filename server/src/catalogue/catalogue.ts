import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

import type {Database} from '../database/connection';
import {ApiError} from '../http/apiError';
import type {Logger} from '../logger';
import {getActiveReleaseId, loadActiveRelease} from './releases';
import {buildSnapshot, type Snapshot} from './snapshot';

const POLL_INTERVAL_MS = 1000;

/** The in-memory copy of the active release. It stays readable while PostgreSQL is down. */
export interface Catalogue {
  /** Throws `service_unavailable` while no release exists. */
  getSnapshot: () => Snapshot;
  /** Throws `kindergarten_not_found`, or `service_unavailable` while no release exists. */
  getKindergarten: (id: string) => KindergartenDetail;
  /** Resolves once the snapshot reflects every release change committed before the call. */
  refresh: () => Promise<void>;
  /** Resolves after the first refresh, whether or not it succeeded. */
  startPolling: () => Promise<void>;
  stopPolling: () => Promise<void>;
}

export function createCatalogue({queries}: Database, logger: Logger): Catalogue {
  let snapshot: Snapshot | null = null;
  let pendingRefresh: Promise<void> | null = null;
  let pollTimer: NodeJS.Timeout | undefined;
  let hasLastPollFailed = false;

  function getSnapshot(): Snapshot {
    if (!snapshot) throw new ApiError('service_unavailable', 'No data has been imported yet.');
    return snapshot;
  }

  function getKindergarten(id: string): KindergartenDetail {
    const kindergarten = getSnapshot().detailsById.get(id);
    if (!kindergarten) throw new ApiError('kindergarten_not_found', 'No kindergarten has this id.');
    return kindergarten;
  }

  async function loadChangedRelease(): Promise<void> {
    if ((await getActiveReleaseId(queries)) === (snapshot?.releaseId ?? null)) return;
    const release = await loadActiveRelease(queries);
    snapshot = release && buildSnapshot(release);
    logger.info(
      {releaseId: release?.id, kindergartenCount: release?.kindergartens.length},
      'Loaded the active release',
    );
  }

  async function refresh(): Promise<void> {
    // A pending refresh may predate a commit, so its concurrent callers share the next one.
    await Promise.allSettled([pendingRefresh]);
    pendingRefresh ??= loadChangedRelease().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function pollRelease(): Promise<void> {
    if (pendingRefresh) return;
    try {
      await refresh();
      if (hasLastPollFailed) logger.info('Catalogue refresh recovered');
      hasLastPollFailed = false;
    } catch (error) {
      if (!hasLastPollFailed) logger.error({err: error}, 'Catalogue refresh failed; retrying');
      hasLastPollFailed = true;
    }
  }

  async function startPolling(): Promise<void> {
    pollTimer = setInterval(pollRelease, POLL_INTERVAL_MS).unref();
    await pollRelease();
  }

  async function stopPolling(): Promise<void> {
    clearInterval(pollTimer);
    await Promise.allSettled([pendingRefresh]);
  }

  return {getSnapshot, getKindergarten, refresh, startPolling, stopPolling};
}
