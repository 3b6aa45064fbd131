import { doubted, type Reading } from '../layout/findings';
import { type Paper, textOf } from '../layout/paper';
import { calmCapitals, capitalised } from '../letters';
import type { Run } from '../wording';

const WEBSITE =
  /(?<=www\.|@|^|\s)(?!www)[a-z][a-z-]{2,30}(?=\.(?:com|in|org|net|co|ca|coop|bank)\b)/gm;
const SHARED_HOSTS =
  /^(?:gmail|yahoo|hotmail|outlook|rediffmail|e?mail|icloud|aol|example|facebook|twitter|instagram)$/;

const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

function websitesOn({ plain }: Paper): Reading[] {
  return [...plain.matchAll(WEBSITE)]
    .map(({ 0: name, index }) => ({
      start: index,
      end: index + name.length,
      value: lettersOf(name),
    }))
    .filter(({ value }) => !SHARED_HOSTS.test(value));
}

function owns({ value }: Reading, site: Reading): boolean {
  const name = lettersOf(value);
  return name.length > 3 && (site.value.startsWith(name) || name.startsWith(site.value));
}

/** "Duke Energy", on a paper that prints duke-energy.com. */
export const ownsWebsite = (paper: Paper, name: Reading) =>
  websitesOn(paper).some((site) => owns(name, site));

/** A paper prints its own web address before any other. */
export function isAnothersPaper(paper: Paper, name: Reading): boolean {
  const [site] = websitesOn(paper);
  return site !== undefined && site.start < name.start && !owns(name, site);
}

/** Where the logo is a picture, the web address still gives the name, and the small print its spelling. */
export function websiteOwner(paper: Paper): Reading | null {
  const [site] = websitesOn(paper);
  if (!site) return null;
  const phrases = paper.cells.flatMap(({ words }) =>
    words.flatMap(({ start, text }, index) =>
      /^\p{Lu}/u.test(text) ? words.slice(index, index + 3).map(({ end }) => ({ start, end })) : [],
    ),
  );
  // The address may add a word to the name: "Hillside Gas" in hillsidegasdelivery.com.
  const shareSpelt = (phrase: Run) => {
    const letters = lettersOf(textOf(paper, phrase));
    return site.value.startsWith(letters) ? letters.length / site.value.length : 0;
  };
  const [spelt] = phrases
    .filter((phrase) => shareSpelt(phrase) > 0.5)
    .sort((a, b) => shareSpelt(b) - shareSpelt(a));
  const name = spelt ? calmCapitals(textOf(paper, spelt)) : capitalised(textOf(paper, site));
  return doubted({ ...(spelt ?? site), value: name.replace(/\P{L}+$/u, '') });
}
