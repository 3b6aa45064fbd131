// SEED
export function ReminderHost() {
  return null;
}
