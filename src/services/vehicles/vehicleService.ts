// SEED
export const createVehicleService = (..._: unknown[]) => ({});
