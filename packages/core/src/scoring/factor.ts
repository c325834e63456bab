import type { ScoreTerm } from '../model/dish';

/** A score term with the words that the reason and the explanation use for it. */
export interface Factor extends ScoreTerm {
  /** Follows "but" in the one-line reason: "has onion". */
  clause: string;
  sentence: string;
}
