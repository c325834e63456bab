import { foldText, profileFieldsSchema } from '@dishvane/core';
import { z } from 'zod';

export type TermListName = 'restrictions' | 'likes' | 'dislikes';

/** The value of a field that collects foods. `draft` is typed but not yet added. */
export interface TermList {
  terms: string[];
  draft: string;
}

const TERM_SEPARATOR_PATTERN = /[,;\n，、；]/;

export function hasTerm(terms: readonly string[], term: string): boolean {
  const key = foldText(term);
  return terms.some((candidate) => foldText(candidate) === key);
}

export function removeTerm(list: TermList, term: string): TermList {
  return { ...list, terms: list.terms.filter((candidate) => !hasTerm([term], candidate)) };
}

/** Returns `terms` followed by the new terms in `draft`. */
export function getAllTerms({ terms, draft }: TermList): string[] {
  const allTerms = [...terms];
  for (const text of draft.split(TERM_SEPARATOR_PATTERN)) {
    const term = text.replace(/\s+/g, ' ').trim();
    if (term !== '' && !hasTerm(allTerms, term)) allTerms.push(term);
  }
  return allTerms;
}

/** Returns the schema that converts a `TermList`, its draft included, to profile field `name`. */
export function createTermListSchema(name: TermListName) {
  return z.custom<TermList>().transform((list, context) => {
    const { data, error } = profileFieldsSchema.shape[name].safeParse(getAllTerms(list), {
      error: (issue) =>
        issue.code === 'too_big'
          ? `This list holds up to ${issue.maximum} foods. Remove some first.`
          : 'Enter the name of a food.',
    });
    if (!error) return data;
    for (const { message } of error.issues) context.addIssue(message);
    return z.NEVER;
  });
}
