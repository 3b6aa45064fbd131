import { doubted, firstOf, type Reading } from '../layout/findings';
import { type Paper, textOf } from '../layout/paper';
import { calmCapitals } from '../letters';

const WEBSITE = /(?:www\.|@|^|\s)([a-z][a-z-]{2,30})\.(?:com|in|org|net|co|coop|bank)\b/gm;
const SHARED_HOSTS =
  /^(?:gmail|yahoo|hotmail|outlook|rediffmail|example|facebook|twitter|instagram)$/;

const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

const websitesOn = ({ plain }: Paper) =>
  [...plain.matchAll(WEBSITE)]
    .map(([, name = '']) => lettersOf(name))
    .filter((name) => !SHARED_HOSTS.test(name));

/** "Duke Energy", on a paper that prints duke-energy.com. */
export function ownsWebsite(paper: Paper, { value }: Reading): boolean {
  const name = lettersOf(value);
  return (
    name.length > 3 &&
    websitesOn(paper).some((site) => site.startsWith(name) || name.startsWith(site))
  );
}

/** Where the logo is a picture, the small print still spells out the name in the web address. */
export function websiteOwner(paper: Paper): Reading | null {
  const sites = new Set(websitesOn(paper));
  return firstOf(sites.size > 0 ? paper.cells : [], ({ words }) =>
    firstOf(words.entries(), ([index, { start }]) => {
      const runs = words.slice(index, index + 3).map(({ end }) => ({ start, end }));
      const run = runs.find(
        (phrase) =>
          /^\p{Lu}/u.test(textOf(paper, phrase)) && sites.has(lettersOf(textOf(paper, phrase))),
      );
      return (
        run && doubted({ ...run, value: calmCapitals(textOf(paper, run).replace(/\P{L}+$/u, '')) })
      );
    }),
  );
}
