import {atom} from 'jotai';

import {type Snapshot, snapshotSchema} from './snapshot';
import {createListSchema, createStoredAtom} from './storedAtom';

const storedSnapshotsAtom = createStoredAtom(
  'savedKindergartens',
  createListSchema(snapshotSchema),
  [],
);

/** Newest first. */
export const savedKindergartensAtom = atom(get => get(storedSnapshotsAtom));

export const toggleSavedKindergartenAtom = atom(null, (get, set, snapshot: Snapshot) => {
  const snapshots = get(storedSnapshotsAtom);
  const otherSnapshots = snapshots.filter(
    other => other.kindergartenId !== snapshot.kindergartenId,
  );
  const wasSaved = otherSnapshots.length < snapshots.length;
  set(storedSnapshotsAtom, wasSaved ? otherSnapshots : [snapshot, ...snapshots]);
});

export const updateSavedKindergartenAtom = atom(null, (get, set, snapshot: Snapshot) => {
  const snapshots = get(storedSnapshotsAtom).map(stored =>
    stored.kindergartenId === snapshot.kindergartenId ? snapshot : stored,
  );
  set(storedSnapshotsAtom, snapshots);
});
