import { CLOSES, DATED, ENDS, ISSUED, OTHER_DATES, PRINTED, STARTS } from '../lexicon/dateLabels';
import { mentions, says } from '../wording';

/** `closes` is a bare "to", which is an end only where a start goes with it. */
export type DateRole =
  'ends' | 'closes' | 'starts' | 'issued' | 'dated' | 'printed' | 'other' | 'none';

const ROLES = [
  ['other', OTHER_DATES],
  ['printed', PRINTED],
  ['ends', ENDS],
  ['starts', STARTS],
  ['issued', ISSUED],
] as const;

const CLOCK_TIME = /\d{1,2}[:.]\d\d(?::\d\d)?|\b\d{1,4} ?(?=[ap]\.?m|h(?:ou)?rs)/g;
const WEEKDAY = '(?:mon|tues?|wed|wednes|thu|thurs|fri|sat|satur|sun)(?:day)?';
const HOUR =
  '[ap]\\.? ?m|hrs?|hours|mid ?-?night|noon|ist|gmt|(?:(?:local|standard|and|&|/) ?)?time';
const TIME_WORDS = new RegExp(`(?<![a-z])(?:${HOUR}|${WEEKDAY}|of|on|at|the)(?![a-z])`, 'g');

/** "to 23:59 hrs on" becomes "to". */
export const withoutTimes = (plain: string) =>
  plain
    .replace(CLOCK_TIME, ' ')
    .replace(TIME_WORDS, ' ')
    .replace(/[\s.,:;()[\]|]+/g, ' ')
    .trim();

/** Licences number their dates: 4a is the issue and 4b the expiry. */
export function licenceField(label: string): '4a' | '4b' | null {
  const [, letter] =
    /(?:^|\s)(?:4 ?|^[da](?=[ab]\W*$))([abh])(?:\b\W*(?:[a-z]{1,4}\W*)?|[a-z]{1,2}[ps]\W*)$/.exec(
      label,
    ) ?? [];
  return letter ? (letter === 'a' ? '4a' : '4b') : null;
}

/** What a label says of its date. The wording nearest the date decides: "Validity: from" is a start. */
export function roleOf(label: string, isInSentence = false): DateRole {
  const field = licenceField(label);
  if (field) return field === '4a' ? 'issued' : 'ends';
  const bare = withoutTimes(label);
  if (
    !isInSentence &&
    says(label.replace(/.*\d{2}/, ''), OTHER_DATES) &&
    !says(bare, `${ENDS}|${ISSUED}`)
  )
    return 'other';
  const [nearest] = ROLES.flatMap(([role, wording]) =>
    mentions(bare, wording).map(({ end }) => ({ role, distance: bare.length - end })),
  ).sort((a, b) => a.distance - b.distance);
  if (
    nearest?.distance !== 0 &&
    says(bare, `(?:${CLOSES})(?: date| and including)?(?:[ ]?/[a-z /]*)?[ -]*$`)
  ) {
    return nearest?.role === 'ends' && !isInSentence ? 'ends' : 'closes';
  }
  if (nearest && (!isInSentence || nearest.distance < (nearest.role === 'issued' ? 45 : 16)))
    return nearest.role;
  return says(bare, DATED) ? 'dated' : 'none';
}
