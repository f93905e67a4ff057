export const rateRoutes = [];
