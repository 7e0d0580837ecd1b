import type {ClassAge, KindergartenDetail} from '@naranhi/core/api/kindergarten';
import type {SearchResult} from '@naranhi/core/api/search';
import {type Coordinates, hasCoordinates} from '@naranhi/core/rules/distance';

import {createSnapshotFromDetail, createSnapshotFromResult, type Snapshot} from './snapshot';

/** What the tray needs of a kindergarten. `snapshot` is stored; `coordinates` stay in memory. */
export interface TrayCandidate {
  snapshot: Snapshot;
  /** null when the kindergarten has none; omitted when they are not loaded. */
  coordinates?: Coordinates | null;
}

export function createCandidateFromDetail(detail: KindergartenDetail): TrayCandidate {
  return {
    snapshot: createSnapshotFromDetail(detail),
    coordinates: hasCoordinates(detail) ? detail : null,
  };
}

/** `age` is the one that the search request had. */
export function createCandidateFromResult(result: SearchResult, age?: ClassAge): TrayCandidate {
  return {snapshot: createSnapshotFromResult(result, age), coordinates: result};
}
