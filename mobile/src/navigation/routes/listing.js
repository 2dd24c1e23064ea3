export const listingRoutes = [];
