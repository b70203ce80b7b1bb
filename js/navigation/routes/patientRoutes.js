/** Stack screens by route name. */
export const patientRoutes = {};
