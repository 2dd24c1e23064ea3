/** Lists the operations of an OpenAPI document, each with a `name` such as "GET /bookings/{id}". */
export function listRoutes({ paths }) {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([lowerCaseMethod, operation]) => {
      const method = lowerCaseMethod.toUpperCase();
      return { ...operation, name: `${method} ${path}`, method, path };
    }),
  );
}

export function listPathParameterNames({ path }) {
  return Array.from(path.matchAll(/{(\w+)}/g), ([, name]) => name);
}
