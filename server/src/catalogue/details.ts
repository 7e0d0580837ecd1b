import {groupBy, median, round} from 'es-toolkit';

import type {Kindergarten, KindergartenDetail} from '@naranhi/core/api/kindergarten';
import {countChildren} from '@naranhi/core/rules/enrolment';
import {
  computeAreaPerChildM2,
  computeChildrenPerTeacher,
  hasFewChildren,
} from '@naranhi/core/rules/figures';
import {countOpenPlaces, getCurrentVacancy} from '@naranhi/core/rules/openPlaces';

const MIN_SAMPLE_SIZE = 3;

/** Adds the derived fields of `GET /kindergartens/{id}` to each record. */
export function buildDetails(kindergartens: Kindergarten[]): KindergartenDetail[] {
  const peerGroups = groupBy(kindergartens, ({type, district}) => `${type} ${district}`);
  return Object.values(peerGroups).flatMap(peers => {
    const districtMedians = computeDistrictMedians(peers);
    return peers.map(kindergarten => ({
      ...kindergarten,
      vacancy: getCurrentVacancy(kindergarten),
      openPlaces: countOpenPlaces(kindergarten),
      districtMedians,
    }));
  });
}

function computeDistrictMedians(peers: Kindergarten[]): KindergartenDetail['districtMedians'] {
  // Annexes with a few children are common in rural districts and would skew the median.
  const sample = peers.filter(({enrolment}) => !hasFewChildren(countChildren(enrolment)));
  return {
    areaPerChildM2: computeMedian(sample.map(computeAreaPerChildM2), 2),
    childrenPerTeacher: computeMedian(sample.map(computeChildrenPerTeacher), 1),
  };
}

function computeMedian(values: (number | null)[], decimalCount: number): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length < MIN_SAMPLE_SIZE ? null : round(median(knownValues), decimalCount);
}
