import { AppleFoundationModels } from '@react-native-ai/apple';

import type { NamingModel } from '../NamingModel';

export const createPhoneNamingModel = (): NamingModel | null => ({
  isAvailable: () => Promise.resolve(AppleFoundationModels.isAvailable()),

  async ask(prompt, schema) {
    const parts = await AppleFoundationModels.generateText([{ role: 'user', content: prompt }], {
      schema,
      temperature: 0,
    });
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
});
