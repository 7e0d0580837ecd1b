import type {Page} from '@playwright/test';

/** Long enough for a released response to cross loopback and render, if the app were to use it. */
const RENDER_DELAY_MS = 500;

interface HeldRequests {
  /** Resolves when the first matching request is held. */
  firstRequest: Promise<unknown>;
  release: () => Promise<void>;
}

/** Delays every request that `matchesUrl` accepts until `release` is called. */
export async function holdRequests(
  page: Page,
  matchesUrl: (url: URL) => boolean,
): Promise<HeldRequests> {
  let resolveReleased: () => void;
  const released = new Promise<void>(resolve => (resolveReleased = resolve));
  await page.route(matchesUrl, async route => {
    await released;
    await route.continue();
  });

  return {
    firstRequest: page.waitForRequest(request => matchesUrl(new URL(request.url()))),
    release: async () => {
      resolveReleased();
      await page.waitForTimeout(RENDER_DELAY_MS);
    },
  };
}
