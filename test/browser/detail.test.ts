import {buildEnrolment} from '../support/kindergartens';
import {HANEUL, offsetNorth, SAESSAK} from './support/catalogue';
import {expect, test} from './support/fixtures';

async function openDetailWith({app, server}, overrides, otherKindergartens = []) {
  await server.publishCatalogue([{...HANEUL, ...overrides}, ...otherKindergartens]);
  await app.launchAndSearch();
  await app.openDetail(HANEUL.name);
}

/** Returns the row that holds `label`, its captions and its value. */
function getFact(app, label) {
  return app.getText(new RegExp(`^${label}$`)).locator('../..');
}

test('shows enrolment against quota for each class that is run', async ({app, server}) => {
  await openDetailWith({app, server}, {enrolment: buildEnrolment({3: [18, 15], mixed: [20, 9]})});

  await expect(app.getText(/^\d+ \/ \d+$/)).toHaveText(['15 / 18', '9 / 20']);
});

test('shows a dash for each figure that is not disclosed', async ({app, server}) => {
  await openDetailWith({app, server}, {classroomAreaM2: null, cctvCount: null, afterSchool: null});

  for (const label of ['Area per child', 'CCTV', 'After-school']) {
    await expect(getFact(app, label)).toHaveText(/–$/);
  }
});

test('says when a vacancy was reported', async ({app, server}) => {
  await openDetailWith({app, server}, {vacancy: {asOf: '2026-05-04', openPlaces: 0, byAge: []}});

  await expect(getFact(app, 'Open places')).toHaveText(/reported on 4 May 2026\s*full$/);
});

test('shows the term of a section that is older than the record', async ({app, server}) => {
  await openDetailWith({app, server}, {dataTerm: '2025-2', sectionTerms: {rooms: '2025-1'}});

  await expect(getFact(app, 'Area per child')).toContainText('Data as of 2025-1');
});

test('draws area per child against the district median', async ({app, server}) => {
  const peers = [1, 2, 3, 4, 5, 6].map(index => ({
    ...HANEUL,
    ...offsetNorth(300 + index),
    id: `K10${index}`,
    name: `이웃${index}유치원`,
    classroomAreaM2: 180,
  }));
  await openDetailWith({app, server}, {}, peers);

  await expect(app.getText('3.00 m²').locator('..')).toContainText('Median');
});

test('warns about per-child figures when few children are enrolled', async ({app, server}) => {
  await openDetailWith({app, server}, {enrolment: buildEnrolment({mixed: [15, 2]})});

  await expect(app.getText('With only 2 enrolled')).toBeVisible();
});

test('opens the official fees page when the code is known', async ({app, server}) => {
  await openDetailWith({app, server}, {officialCode: 'abc-123'});
  await app.getButton('Fees on the official site').click();

  await expect(app.getText('e-childschoolinfo.moe.go.kr').first()).toBeVisible();
});

test('dials the phone number', async ({app, page, server}) => {
  await openDetailWith({app, server}, {});
  const dialRequest = page.waitForRequest(request => request.url().startsWith('tel:'));
  await app.getButton('Call').click();

  expect((await dialRequest).url()).toBe(`tel:${HANEUL.phone}`);
});

test('shows nothing of a previous kindergarten whose response is late', async ({app, page}) => {
  const heldRoutes = [];
  await page.route(`**/api/kindergartens/${HANEUL.id}`, route => heldRoutes.push(route));
  await app.launchAndSearch();
  await app.openDetail(HANEUL.name);
  await expect.poll(() => heldRoutes.length).toBe(1);
  await app.getButton('Back').click();
  await app.openDetail(SAESSAK.name);
  await heldRoutes[0].continue();

  await expect(app.getText(SAESSAK.address)).toBeVisible();
  await expect(app.getText(HANEUL.address)).toHaveCount(0);
});

test('loads on Retry after a server error', async ({app}) => {
  await app.launchAndSearch();
  await expect(app.getResultRow(HANEUL.name)).toBeVisible();
  await app.setDevice({server: 'failing'});
  await app.openDetail(HANEUL.name);
  await expect(app.getText("Couldn't load kindergartens. Retry.")).toBeVisible();

  await app.setDevice({server: 'real'});
  await app.getButton('Retry').click();

  await expect(app.getText(HANEUL.address)).toBeVisible();
});

test('stays viewable offline once it was opened', async ({app, server}) => {
  await openDetailWith({app, server}, {});
  await expect(app.getText(HANEUL.address)).toBeVisible();
  await app.getButton('Back').click();
  await app.setDevice({connectivity: 'offline'});
  await app.openDetail(HANEUL.name);

  await expect(app.getText(HANEUL.address)).toBeVisible();
});

test('a section tab scrolls to its section', async ({app, page, server}) => {
  await openDetailWith({app, server}, {});
  await app.getText('Total classroom area').scrollIntoViewIfNeeded();
  await expect(app.getText(/^Meals$/)).not.toBeInViewport();
  await page.getByRole('tab', {name: 'Facilities'}).click();

  await expect(app.getText(/^Meals$/)).toBeInViewport();
});
