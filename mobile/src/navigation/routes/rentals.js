export const rentalsRoutes = [];
