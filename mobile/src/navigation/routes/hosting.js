export const hostingRoutes = [];
