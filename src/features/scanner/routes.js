export const scannerRoutes = [];
