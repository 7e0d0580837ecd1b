import {expect} from '@playwright/test';

import {buildEnrolment, buildKindergarten} from '../../support/kindergartens';
import type {AppDriver} from './AppDriver';
import {CHUNCHEON, DEFAULT_CATALOGUE, HANEUL, offsetNorth, REMOTE_POSITION} from './catalogue';

type InspectScreen = (screenName: string) => Promise<void>;
type ScreenTour = (app: AppDriver, inspectScreen: InspectScreen) => Promise<void>;

const LONG_NAME = '한국교원대학교부설월곡초등학교병설유치원';
const HOME_CENTRE_NAME = '아기별어린이집';

/** Adds a 20-character name and a home-based centre, both at one point. */
export const TOUR_CATALOGUE = [
  ...DEFAULT_CATALOGUE,
  buildKindergarten({
    id: 'K6',
    name: LONG_NAME,
    type: 'public',
    kind: 'public_annex',
    ...offsetNorth(-100),
    enrolment: buildEnrolment({mixed: [18, 1]}),
  }),
  buildKindergarten({
    id: 'H1',
    name: HOME_CENTRE_NAME,
    type: 'home',
    kind: 'home_childcare',
    ...offsetNorth(-100),
  }),
];

/** Each tour starts on Onboarding. Together they show every screen and sheet. */
export const SCREEN_TOURS: Record<string, ScreenTour> = {
  'onboarding and address entry': tourAddressEntry,
  'search results': tourSearchResults,
  'search states': tourSearchStates,
  'detail and reviews': tourDetail,
  'compare and saved': tourCompare,
  settings: tourSettings,
};

async function tourAddressEntry(app: AppDriver, inspectScreen: InspectScreen): Promise<void> {
  const {address, location, search} = app.labels;
  await expect(app.getButton(location.enterAddress)).toBeVisible();
  await inspectScreen('Onboarding');

  await app.getButton(location.enterAddress).click();
  await app.page.getByRole('textbox').fill('새');
  await expect(app.getButton(/새문안로/)).toBeVisible();
  await inspectScreen('Address suggestions');

  await app.pickAddress('새문안로');
  await app.relaunch();
  await expect(app.getText(search.start.title)).toBeVisible();
  await inspectScreen('Search without a centre');

  await app.getButton(location.enterAddress).click();
  await expect(app.getText(address.recent)).toBeVisible();
  await inspectScreen('Recent addresses');
}

async function tourSearchResults(app: AppDriver, inspectScreen: InspectScreen): Promise<void> {
  const {location, search} = app.labels;
  await app.getButton(location.useMyLocation).click();
  await expect(app.getResultRow(LONG_NAME)).toBeVisible();
  await inspectScreen('List');

  const filters = await app.openFilters();
  await filters.getByRole('radio', {name: '2022'}).click();
  await inspectAndCloseSheet(app, inspectScreen, 'Filters');

  await app.getText(search.sort.order.distance).click();
  await inspectAndCloseSheet(app, inspectScreen, 'Sort');

  await app.getButton(search.view.map).click();
  await expect(app.page.getByTestId('map-marker').first()).toBeVisible();
  await inspectScreen('Map');

  await app.getButton('Zoom in').dblclick();
  await app.getButton(search.map.sharedPoint.replace('{{value}}', '2')).click();
  await inspectAndCloseSheet(app, inspectScreen, 'Kindergartens at one point');
}

async function tourSearchStates(app: AppDriver, inspectScreen: InspectScreen): Promise<void> {
  const {common, location, search} = app.labels;
  await app.setDevice({position: REMOTE_POSITION});
  await app.getButton(location.useMyLocation).click();
  await expect(app.getText(search.empty.nearest)).toBeVisible();
  await inspectScreen('Empty state');

  await app.setDevice({position: CHUNCHEON});
  await app.getButton(location.currentLocation).click();
  await expect(app.page.getByRole('alert')).toBeVisible();
  await inspectScreen('Widened search');

  await app.setDevice({permission: 'blocked'});
  await app.getButton(location.currentLocation).click();
  await inspectAndCloseSheet(app, inspectScreen, 'Settings prompt');

  await app.setDevice({server: 'failing'});
  await app.page.getByRole('radio').last().click();
  await expect(app.getText(common.loadError)).toBeVisible();
  await inspectScreen('Server error');

  await app.setDevice({connectivity: 'offline'});
  await expect(app.getText(common.offline)).toBeVisible();
  await inspectScreen('Offline');
}

async function tourDetail(app: AppDriver, inspectScreen: InspectScreen): Promise<void> {
  const {browser, location, reviews} = app.labels;
  await app.setDevice({server: 'fixed'});
  await app.getButton(location.useMyLocation).click();
  await app.resultRows.getByRole('button').first().click();
  const reviewBadge = app.getText(reviews.badges.lowAd.label);
  await reviewBadge.scrollIntoViewIfNeeded();
  await inspectScreen('Detail');

  await app.getButton(reviews.badgeGuide).click();
  await inspectAndCloseSheet(app, inspectScreen, 'Badge guide');

  await reviewBadge.click();
  await expect(app.getButton(browser.openExternally)).toBeVisible();
  await inspectScreen('In-app browser');
}

async function tourCompare(app: AppDriver, inspectScreen: InspectScreen): Promise<void> {
  const {common, compare, detail, location, saved} = app.labels;
  await app.getButton(location.useMyLocation).click();
  await app.openTab(common.tabs.compare);
  await expect(app.getText(compare.empty)).toBeVisible();
  await inspectScreen('Empty Compare');

  await app.openTab(common.tabs.search);
  await app.compareResults(HOME_CENTRE_NAME, LONG_NAME, HANEUL.name);
  await expect(app.getButton(compare.share)).toBeVisible();
  await expect(app.getText(compare.addOutcome.added)).toBeHidden();
  await inspectScreen('Compare');

  await app.getButton(LONG_NAME).click();
  await app.getButton(detail.save).click();
  await expect(app.getText(detail.savedToast)).toBeHidden();
  await inspectScreen('Detail with a long name');

  await app.goBack();
  await app.getButton(saved.title).click();
  await expect(app.page.getByRole('heading', {name: saved.title})).toBeVisible();
  await inspectScreen('Saved');
}

async function tourSettings(app: AppDriver, inspectScreen: InspectScreen): Promise<void> {
  const {common, location, saved, settings} = app.labels;
  await app.getButton(location.enterAddress).click();
  await app.pickAddress('새문안로');
  await app.openTab(common.tabs.settings);
  await expect(app.getText(settings.tagline)).toBeVisible();
  await inspectScreen('Settings');

  for (const name of [settings.language, settings.recentAddresses.action]) {
    await app.page.getByRole('button', {name}).click();
    await inspectAndCloseSheet(app, inspectScreen, name);
  }
  for (const name of [
    saved.title,
    settings.credits.title,
    settings.feedback.title,
    settings.privacy.title,
    settings.licences,
  ]) {
    await app.page.getByRole('button', {name}).click();
    await expect(app.page.getByRole('heading', {name, exact: true})).toBeVisible();
    await inspectScreen(name);
    await app.goBack();
  }
}

async function inspectAndCloseSheet(
  app: AppDriver,
  inspectScreen: InspectScreen,
  sheetName: string,
): Promise<void> {
  const sheet = app.page.getByRole('dialog');
  const closeButton = sheet.getByRole('button', {name: app.labels.common.close, exact: true});
  await expect(sheet).toBeInViewport({ratio: 0.9});
  await inspectScreen(sheetName);
  await closeButton.click();
  await expect(sheet).toBeHidden();
}
