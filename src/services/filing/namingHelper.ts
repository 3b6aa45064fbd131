import { z } from 'zod';

import type { NamingModel } from '../../platform/NamingModel';
import { calmCapitals, singleSpaced } from '../../reading/letters';
import type { NameHints } from '../../types/filing';

const FIELDS = ['docType', 'detail', 'issuer', 'owner'] as const;
// On-device models take a few thousand tokens, and a paper names itself near its top.
const MAX_TEXT_LENGTH = 3000;
const MAX_VALUE_LENGTH = 60;

const ANSWER_SHAPE = {
  type: 'object',
  properties: Object.fromEntries(FIELDS.map((field) => [field, { type: 'string' }])),
  required: FIELDS,
};

const INSTRUCTIONS = `Below is the text of a household document. Copy from it, word for word:
docType, what kind of document it is; detail, the plan, degree, product or vehicle that it is about;
issuer, who issued it; owner, the person who holds it. Give "" for anything that it does not print.`;

const wordsOf = (text: string) =>
  ` ${text
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+|\S/gu)
    ?.join(' ')} `;

/** Asks the model to name a paper, and drops whatever it says that the paper does not print. */
export async function askNamingHelper(
  model: NamingModel,
  text: string,
  signal: AbortSignal,
): Promise<NameHints> {
  const reply = await model.ask(
    `${INSTRUCTIONS}\n\n${text.slice(0, MAX_TEXT_LENGTH)}`,
    ANSWER_SHAPE,
    signal,
  );
  const answer = z.record(z.string(), z.unknown()).parse(JSON.parse(reply));
  const printed = wordsOf(text);

  const hints: NameHints = {};
  for (const field of FIELDS) {
    const value = z.string().trim().min(2).max(MAX_VALUE_LENGTH).safeParse(answer[field]).data;
    if (value && printed.includes(wordsOf(value))) hints[field] = calmCapitals(singleSpaced(value));
  }
  return hints;
}
