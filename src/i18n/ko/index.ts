import {address} from './address';
import {browser} from './browser';
import {common} from './common';
import {compare} from './compare';
import {detail} from './detail';
import {figures} from './figures';
import {filters} from './filters';
import {location} from './location';
import {onboarding} from './onboarding';
import {reviews} from './reviews';
import {saved} from './saved';
import {search} from './search';
import {settings} from './settings';

export const ko = {
  address,
  browser,
  common,
  compare,
  detail,
  figures,
  filters,
  location,
  onboarding,
  reviews,
  saved,
  search,
  settings,
};
