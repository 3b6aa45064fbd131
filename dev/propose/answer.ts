import type { FileFacts, JobOutput } from '../../src/types/engine';
import { PRINTED_FIELDS } from '../../src/types/filing';
import type { Proposal } from '../../src/types/proposal';
import { plainText } from '../../src/utils/plainText';

// `kind` stands for the type.
const FIELDS = PRINTED_FIELDS.filter((field) => field !== 'docType');

/** One line of `npm run propose`, less the file's name and the time that it took. */
export function answerFor(facts: FileFacts, pages: JobOutput<'readPage'>[], proposal: Proposal) {
  const { width, height } = facts.pages[0]!;
  const crop = pages[0]?.framing.crop;
  return {
    pages: pages.length,
    upright: facts.format === 'pdf' ? null : [width, height],
    kind: proposal.kind,
    ...Object.fromEntries(FIELDS.map((field) => [field, proposal[field]?.value ?? null])),
    corners: crop?.map(({ x, y }) => [Math.round(x * width), Math.round(y * height)]) ?? null,
    text: pages.map(({ text }) => plainText(text)).join('\n'),
    words: pages.map(({ text }) => text),
  };
}
