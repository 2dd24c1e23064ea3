export const APP_LINK_ROUTE = 'open';

/** A web link that leads to `path` in the app. Mail clients drop links with a custom scheme. */
export function buildAppLinkUrl({ PUBLIC_URL }, path) {
  return `${PUBLIC_URL}/${APP_LINK_ROUTE}?${new URLSearchParams({ path })}`;
}
