import type {Page} from '@playwright/test';
import type {ErrorBody} from '../../src/types/api.generated';

const SERVER_ERROR: ErrorBody = {
  code: 'internal_error',
  message: 'Simulated server error',
};

function matchPathPrefix(pathPrefix: string) {
  return (url: URL) => url.pathname.startsWith(pathPrefix);
}

/** Leaves matching requests pending, for a loading state. */
export async function stallRequests(
  page: Page,
  pathPrefix: string,
): Promise<void> {
  await page.route(matchPathPrefix(pathPrefix), () => undefined);
}

/** Responds to matching requests with status 500, for an error state. */
export async function failRequests(
  page: Page,
  pathPrefix: string,
): Promise<void> {
  await page.route(matchPathPrefix(pathPrefix), route =>
    route.fulfill({status: 500, json: SERVER_ERROR}),
  );
}

/** Lets matching writes reach the server, and drops their responses. */
export async function loseWriteResponses(
  page: Page,
  pathPrefix: string,
): Promise<void> {
  await page.route(matchPathPrefix(pathPrefix), async route => {
    if (route.request().method() === 'GET') {
      return route.fallback();
    }
    await route.fetch();
    return route.abort();
  });
}

/** Reverts `stallRequests`, `failRequests` and `loseWriteResponses`. */
export function restoreRequests(page: Page): Promise<void> {
  return page.unrouteAll({behavior: 'ignoreErrors'});
}

/** Simulates airplane mode. As on a phone, the app itself still starts on `page.reload()`. */
export async function setOffline(
  page: Page,
  isOffline: boolean,
): Promise<void> {
  const context = page.context();
  const {origin} = new URL(page.url());
  const previewUrlPattern = `${origin}/**`;
  if (isOffline) {
    // Chromium treats a fulfilled page as remote, so it needs this permission to call the test's server.
    await context.grantPermissions(['local-network-access'], {origin});
    await context.route(previewUrlPattern, async route =>
      route.fulfill({response: await route.fetch()}),
    );
  } else {
    await context.unroute(previewUrlPattern);
  }
  await context.setOffline(isOffline);
}

/** The picker refuses a file of another type, so the server's rejection needs a stub. */
export async function rejectUploads(page: Page): Promise<void> {
  await page.route(/\/attachments\?/, route =>
    route.fulfill({
      status: 415,
      json: {code: 'unsupported_media_type', message: 'Simulated rejection'},
    }),
  );
}
