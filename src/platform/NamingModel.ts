/** A language model that is already on the device. Paperkin never downloads one. */
export interface NamingModel {
  isAvailable(): Promise<boolean>;
  /** Gives JSON text that should fit the schema, and that nothing may trust. */
  ask(prompt: string, schema: Record<string, unknown>, signal: AbortSignal): Promise<string>;
}
