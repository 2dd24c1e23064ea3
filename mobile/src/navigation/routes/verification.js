export const verificationRoutes = [];
