export const registrationRoutes = [];
