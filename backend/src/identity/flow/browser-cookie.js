import { parse as parseCookies } from 'cookie';

const COOKIE_NAME = 'identity_browser';

export function readBrowserToken(request) {
  return parseCookies(request.headers.cookie ?? '')[COOKIE_NAME];
}

export function writeBrowserToken(request, response, browserToken) {
  response.cookie(COOKIE_NAME, browserToken, {
    path: request.path,
    httpOnly: true,
    sameSite: 'lax',
    secure: request.secure,
  });
}
