import { capitalize } from '@dishvane/core';

import type { Role } from '../../../src/layout/roles';
import { estimateTextWidthEm } from '../../../src/text/characters';
import type { Random } from '../random';
import type { Theme } from './theme';
import type { TypeStyle } from './typeStyles';

/** Text with one style and one meaning. `mark` is an item number, leader, code or further price. */
export interface TextRun {
  text: string;
  style: TypeStyle;
  role: Role | 'price' | 'mark';
  itemIndex: number | null;
  /** Extra space before the run. */
  gapEm?: number;
  /** True when a designer broke the run in the middle, whether or not it fits. */
  hasManualBreak?: boolean;
}

export interface PlacedWord extends TextRun {
  left: number;
  right: number;
  baseline: number;
}

export interface Frame {
  left: number;
  right: number;
  alignment: 'left' | 'center' | 'right';
}

const SPACE_WIDTH_EM = 0.28;
const BOLD_WIDTH_FACTOR = 1.07;
const WORD_PATTERN = / ?(?:[\u3001-\u9fff]{1,4}|[^ \u3001-\u9fff]+)/g;

export function applyLetterCase(text: string, { letterCase }: TypeStyle): string {
  if (letterCase === 'upper') return text.toUpperCase();
  if (letterCase === 'original') return text;
  return capitalize(
    letterCase === 'title'
      ? text.replace(/(?<= )(?!(?:with|and|con|mit|und) )\S{3,}/g, capitalize)
      : text
  );
}

export function measureText(text: string, style: TypeStyle): number {
  const { fontSize, isBold, widthFactor = 1 } = style;
  return estimateTextWidthEm(text) * fontSize * widthFactor * (isBold ? BOLD_WIDTH_FACTOR : 1);
}

function breakLines(
  runs: readonly TextRun[],
  width: number,
  shouldHyphenate: () => boolean
): PlacedWord[][] {
  let line: PlacedWord[] = [];
  const lines = [line];
  for (const run of runs) {
    let { role } = run;
    const tokens =
      role === 'price' || role === 'mark' ? [run.text] : (run.text.match(WORD_PATTERN) ?? []);
    tokens.forEach((token, index) => {
      const gapEm =
        index === 0
          ? token === ':'
            ? 0
            : SPACE_WIDTH_EM + (run.gapEm ?? 0)
          : Number(token.startsWith(' ')) * SPACE_WIDTH_EM;
      const getLeft = () =>
        line.length === 0 ? 0 : (line.at(-1)?.right ?? 0) + gapEm * run.style.fontSize;
      const addWord = (text: string) =>
        line.push({
          ...run,
          role,
          text,
          left: getLeft(),
          right: getLeft() + measureText(text, run.style),
          baseline: 0,
        });
      let text = token.trim();
      const isManualBreak = run.hasManualBreak && index === Math.ceil(tokens.length / 2);
      if (line.length > 0 && (isManualBreak || getLeft() + measureText(text, run.style) > width)) {
        if (/^[a-zäöüß]{7}/i.test(text) && shouldHyphenate()) {
          addWord(`${text.slice(0, 4)}-`);
          text = text.slice(4);
        }
        if (role === 'name' && line.at(-1)?.role === 'name') role = 'continuation';
        lines.push((line = []));
      }
      addWord(text);
    });
  }
  return lines.filter((words) => words.length > 0);
}

export type Typesetter = ReturnType<typeof createTypesetter>;

/** Places runs of text from the top of the page downwards. */
export function createTypesetter(theme: Theme, random: Random) {
  const words: PlacedWord[] = [];
  const cursor = { top: 0 };

  const placeLine = (line: PlacedWord[], frame: Frame, baseline: number) => {
    const slack = frame.right - frame.left - (line.at(-1)?.right ?? 0);
    const shift = frame.left + slack * { left: 0, center: 0.5, right: 1 }[frame.alignment];
    const placedWords = line.map((word) => ({
      ...word,
      left: word.left + shift,
      right: word.right + shift,
      baseline,
    }));
    words.push(...placedWords);
    return placedWords;
  };

  /** Wraps `runs` in `frame` and moves the cursor below them. */
  const addParagraph = (runs: readonly TextRun[], frame: Frame): PlacedWord[] =>
    breakLines(
      runs.filter((run) => run.text !== ''),
      frame.right - frame.left,
      () => random.getBoolean(theme.hyphenationShare)
    ).flatMap((line) => {
      const fontSize = Math.max(...line.map((word) => word.style.fontSize));
      const baseline = cursor.top + fontSize * (0.3 + theme.lineHeight / 2);
      cursor.top += fontSize * theme.lineHeight;
      return placeLine(line, frame, baseline);
    });

  return {
    words,
    cursor,
    addParagraph,
    /** Adds a paragraph beside the one that starts at `top`, and moves the cursor below both. */
    addSideParagraph: (runs: readonly TextRun[], frame: Frame, top: number): void => {
      const bottom = cursor.top;
      cursor.top = top;
      addParagraph(runs, frame);
      cursor.top = Math.max(bottom, cursor.top);
    },
    /** Adds `runs` to the existing row at `baseline`. */
    addToRow: (runs: readonly TextRun[], frame: Frame, baseline: number): PlacedWord[] =>
      placeLine(breakLines(runs, Infinity, () => false).flat(), frame, baseline),
  };
}
