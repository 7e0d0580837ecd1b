import {buildKindergarten} from '../support/kindergartens';
import type {AppDriver} from './support/AppDriver';
import {CHUNCHEON, DEULKKOT, HANEUL, offsetNorth, SAESSAK, SOYANG} from './support/catalogue';
import {expect, test} from './support/fixtures';

async function openMap(app: AppDriver) {
  await app.launchAndSearch();
  await app.getButton('Map').click();
}

function getPin(app: AppDriver, name: string) {
  return app.page.getByTestId('map').getByRole('button', {name});
}

test('pins tell open from full in words', async ({app}) => {
  await openMap(app);

  await expect(getPin(app, HANEUL.name)).toHaveText('6 open');
  await expect(getPin(app, DEULKKOT.name)).toHaveText('full');
});

test('a pin opens Detail', async ({app}) => {
  await openMap(app);

  await getPin(app, DEULKKOT.name).click();

  await expect(app.getText(DEULKKOT.address)).toBeVisible();
});

test('the map follows a new centre and draws the effective radius', async ({app, page}) => {
  await openMap(app);
  await app.setDevice({position: CHUNCHEON});

  await app.getButton('Current location').click();

  await expect(page.getByTestId('map-circle')).toHaveAttribute('data-radius-m', '2000');
  await expect(page.getByRole('img', {name: 'Search centre'})).toBeInViewport();
  await expect(getPin(app, SOYANG.name)).toBeInViewport();
});

test.describe('after a tap on a cluster', () => {
  test.beforeEach(async ({app, server}) => {
    await server.publishCatalogue([
      HANEUL,
      {...SAESSAK, ...offsetNorth(260)},
      {...DEULKKOT, ...offsetNorth(-900)},
    ]);
    await openMap(app);
    await app.getButton('2 kindergartens, zoom in').click();
  });

  test('its pins are drawn, and those out of view are not', async ({app}) => {
    await expect(getPin(app, HANEUL.name)).toBeInViewport();
    await expect(getPin(app, SAESSAK.name)).toBeInViewport();
    await expect(getPin(app, DEULKKOT.name)).toHaveCount(0);
  });

  test('one tap returns to the whole search area', async ({app}) => {
    await expect(getPin(app, HANEUL.name)).toBeVisible();

    await app.getButton('Show the whole search area').click();

    await expect(getPin(app, DEULKKOT.name)).toBeInViewport();
  });
});

test('kindergartens at one point open from a sheet', async ({app, page, server}) => {
  await server.publishCatalogue([HANEUL, {...SAESSAK, lat: HANEUL.lat, lng: HANEUL.lng}]);
  await openMap(app);

  await app.getButton('2 kindergartens here').click();
  await expect(app.resultRows).toHaveCount(2);
  await app.openDetail(SAESSAK.name);

  await expect(app.getText(SAESSAK.address)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('500 results are drawn as a few clusters that count them all', async ({app, page, server}) => {
  await server.publishCatalogue(
    Array.from({length: 500}, (_, index) =>
      buildKindergarten({id: `K${index}`, ...offsetNorth(index * 3 - 750)}),
    ),
  );
  await openMap(app);
  const markers = page.getByTestId('map-marker');
  await expect(markers.first()).toBeVisible();

  const clusterSizes = (await markers.allInnerTexts()).map(Number);

  expect(clusterSizes.length).toBeLessThan(10);
  expect(clusterSizes.reduce((sum, size) => sum + size)).toBe(500);
});
