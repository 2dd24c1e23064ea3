const READ_METHODS = ['GET', 'HEAD', 'OPTIONS'];

export function isWriteRequest(request) {
  return !READ_METHODS.includes(request.method);
}
