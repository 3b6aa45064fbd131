import type { NamingModel } from '../NamingModel';

const LANGUAGES = { expectedOutputs: [{ type: 'text', languages: ['en'] }] };

/** The part of Chrome's Prompt API that is used here. Other browsers have none. */
declare const LanguageModel: {
  availability(options: typeof LANGUAGES): Promise<string>;
  create(options: typeof LANGUAGES & { signal: AbortSignal }): Promise<{
    prompt(
      text: string,
      options: { responseConstraint: object; signal: AbortSignal },
    ): Promise<string>;
    destroy(): void;
  }>;
};

export function createWebNamingModel(): NamingModel {
  return {
    // "downloadable" does not count: starting a session would then fetch gigabytes.
    isAvailable: async () =>
      'LanguageModel' in globalThis &&
      (await LanguageModel.availability(LANGUAGES)) === 'available',

    async ask(prompt, schema, signal) {
      const model = await LanguageModel.create({ ...LANGUAGES, signal });
      try {
        return await model.prompt(prompt, { responseConstraint: schema, signal });
      } finally {
        model.destroy();
      }
    },
  };
}
