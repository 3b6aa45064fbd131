// SEED
export const createReminderService = (..._: unknown[]) => ({});
