/** The part of AsyncStorage that the database uses. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** All of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}
