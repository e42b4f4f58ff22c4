import { uniqBy } from 'es-toolkit/array';
import { escapeRegExp } from 'es-toolkit/string';

const LEGAL_FORMS =
  /(株式|有限|合同)会社|(一般|公益)(社団|財団)法人|\([株有]\)|[,\s]+(inc|co|corp|corporation|ltd|llc|k\.k)\b\.?/gi;
/** A single character occurs in too many ordinary words. */
const MIN_NAME_LENGTH = 2;

/** The name as people write it in a sentence: `こもれび食品` for `こもれび食品株式会社`. */
function getShortName(companyName: string): string {
  return companyName.normalize('NFKC').replace(LEGAL_FORMS, '').trim();
}

function containsName(text: string, shortName: string): boolean {
  const words = shortName.split(/\s+/).map(escapeRegExp);
  // A name must not be part of a longer Latin or katakana word, as ライン is of オンライン.
  const wordCharacter = /^[ァ-ー]+$/.test(shortName) ? '[ァ-ー]' : '[A-Za-z0-9]';
  const start = new RegExp(`^${wordCharacter}`).test(shortName) ? `(?<!${wordCharacter})` : '';
  const end = new RegExp(`${wordCharacter}$`).test(shortName) ? `(?!${wordCharacter})` : '';
  // In lower case, a name of one word is usually an ordinary word.
  return new RegExp(start + words.join('\\s*') + end, words.length > 1 ? 'i' : '').test(
    text.normalize('NFKC'),
  );
}

export interface CompanyNames {
  /** Names that belong in the answer: the company that will read it, and the student's past employers. */
  expectedNames: string[];
  /** The companies that the student has written to. */
  knownNames: string[];
}

/** The known companies, other than the expected ones, that `answer` names. */
export function findOtherCompanyNames(answer: string, { expectedNames, knownNames }: CompanyNames): string[] {
  return uniqBy(knownNames, getShortName).filter((companyName) => {
    const shortName = getShortName(companyName);
    if (shortName.length < MIN_NAME_LENGTH) return false;
    return containsName(answer, shortName) && !expectedNames.some((name) => containsName(name, shortName));
  });
}
