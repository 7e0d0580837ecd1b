import type {SearchCentre} from '@/atoms/searchCentre';
import type {
  NearestParameters,
  RadiusKm,
  SearchFilters,
  SearchResponse,
} from '@naranhi/core/api/search';
import {type ChildClass, type ChildProfile, getChildClass} from '@naranhi/core/rules/childClass';
import {countActiveFilters} from '@naranhi/core/rules/filters';

/** Everything that the Filters sheet edits. */
export interface FilterSelection {
  filters: Omit<SearchFilters, 'age'>;
  childProfile: ChildProfile | null;
}

export interface SearchRequest {
  centre: SearchCentre;
  radiusKm: RadiusKm;
  filters: FilterSelection['filters'];
  childClass: ChildClass | null;
}

/** A response with the request that it answers, so that it is never described by a newer request. */
export interface CompletedSearch {
  request: SearchRequest;
  response: SearchResponse;
}

export const EMPTY_FILTER_SELECTION: FilterSelection = {filters: {}, childProfile: null};

export function getSelectedClass({childProfile}: FilterSelection): ChildClass | null {
  return childProfile && getChildClass(childProfile, new Date());
}

export function countSelectedFilters(selection: FilterSelection): number {
  return countActiveFilters({...selection.filters, age: getSelectedClass(selection)?.age});
}

/** The server gets the coordinates and the class age, never the address or the birth year. */
export function createParameters({centre, filters, childClass}: SearchRequest): NearestParameters {
  return {lat: centre.lat, lng: centre.lng, ...filters, age: childClass?.age};
}
