/** The matched pattern, such as "/bookings/:id". Unlike the URL, it holds no id or token. */
export function getRoutePattern(request) {
  return request.route?.path ?? '(no route)';
}
