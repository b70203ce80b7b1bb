/** Stack screens by route name. */
export const deliveryRoutes = {};
