/** A word, or a whole parenthesis, which can hold allergen codes and stays as printed. */
const WORD_PATTERN = /\([^)]*\)|[\p{L}\p{M}\d]+(?:['’][\p{L}\p{M}]+)*/gu;
/** Words with a digit, Latin words without a vowel ("BBQ") and common acronyms with one. */
const ACRONYM_PATTERN =
  /\d|^(?!(?:ST|MRS?|DR|PCS)$)(?:[B-DF-HJ-NP-TV-XZ]+|AO[CP]|DO[CP]G?|I[GP][APT]|EVOO|NYC?|USD?A|UK|XO)$/;
/** Articles, conjunctions, prepositions and units of the Latin-script menu languages. */
const MINOR_WORDS = new Set(
  `a à agli ai al alla alle allo an and ao au auf aux avec com con da de dei del della des di do
  du e el em en et for im in la las le les los met mit n na no o of on or oz the to und van vom with y`.split(
    /\s+/
  )
);
/** A lower-case remark such as "(4 pcs)" does not stop a name from counting as upper case. */
const REMARK_PATTERN = /\([^)]*\)|\d\S*|ß/g;

function convertToTitleCase(word: string, isInnerWord: boolean): string {
  if (word.startsWith('(') || ACRONYM_PATTERN.test(word)) return word;
  // İ would become i with a combining dot.
  const lowerCaseWord = word.replaceAll('İ', 'i').toLowerCase();
  if (isInnerWord && MINOR_WORDS.has(lowerCaseWord)) return lowerCaseWord;
  return word.charAt(0) + lowerCaseWord.slice(1);
}

/** Returns a dish or section name in title case if it is printed in upper case, else unchanged. */
export function formatMenuName(name: string): string {
  const mainText = name.replace(REMARK_PATTERN, '');
  if (mainText !== mainText.toUpperCase()) return name;
  const firstLetterIndex = name.search(/\p{L}/u);
  return name.replace(WORD_PATTERN, (word, index: number) =>
    convertToTitleCase(word, index > firstLetterIndex && index + word.length < name.length)
  );
}
