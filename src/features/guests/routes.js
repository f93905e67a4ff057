export const guestRoutes = [];
