import type { MenuLabels } from '../dataset';
import type { Random } from '../random';
import { composeSection } from './composeSection';
import {
  addGap,
  type Composition,
  createRun,
  fillColumns,
  type SyntheticDish,
} from './composition';
import { createPhraseWriter } from './phraseWriter';
import { createTheme, type Theme } from './theme';
import { applyLetterCase, createTypesetter, type Frame, type PlacedWord } from './typesetter';
import { BASE_FONT_SIZE_PX } from './typeStyles';

export interface SyntheticMenu extends MenuLabels {
  dishes: SyntheticDish[];
  theme: Theme;
  words: PlacedWord[];
  width: number;
  height: number;
}

const MARGIN_PX = 2 * BASE_FONT_SIZE_PX;
const LEGEND_MEANINGS = {
  de: ['Gluten', 'Eier', 'Fisch', 'Soja', 'Milch', 'Schalenfrüchte', 'Sellerie', 'Senf'],
  en: ['gluten', 'eggs', 'fish', 'soy', 'milk', 'tree nuts', 'celery', 'mustard'],
  diet: ['vegetarian', 'vegan', 'gluten free', 'dairy free'],
};

function writeLegend({ random, theme }: Composition): string[] {
  const isDiet = theme.markKind === 'diet';
  const codes = isDiet
    ? ['V', 'VG', 'GF', 'DF']
    : theme.markKind === 'letters'
      ? [...'ACDFGHLM']
      : ['1', '3', '4', '6', '7', '8', '9', '10'];
  const format = random.pickElement(['# = _', '# = _', '# _', '(#) _', '#: _', '# - _']);
  const entries = LEGEND_MEANINGS[isDiet ? 'diet' : theme.language === 'de' ? 'de' : 'en']
    .map((meaning, index) => format.replace('#', codes[index] ?? '').replace('_', meaning))
    .slice(0, random.getInteger(3, 8));
  return random.getBoolean(0.25)
    ? entries
    : [entries.join(random.pickElement([', ', ' · ', ' ', ' | ']))];
}

function addNotes(composition: Composition, texts: string[], frame: Frame): void {
  const { random, theme, typesetter } = composition;
  for (const text of texts) {
    const style = random.getBoolean(0.65)
      ? theme.styles.note
      : random.pickElement([theme.styles.name, theme.styles.heading]);
    typesetter.addParagraph([createRun(text, style, 'other')], frame);
  }
}

/** Composes a random menu. `unknownShare` of its foods are words outside the food vocabulary. */
export function composeMenu(random: Random, unknownShare: number): SyntheticMenu {
  const theme = createTheme(random);
  const { language, styles, columnCount, isExcerpt } = theme;
  const writer = createPhraseWriter(random, language, unknownShare);
  const alternateWriter = createPhraseWriter(
    random,
    language === 'en'
      ? random.pickElement(['zh', 'es', 'th', 'fr', 'ko'])
      : random.getBoolean(0.8)
        ? 'en'
        : random.pickElement(
            (['de', 'fr', 'it', 'pt'] as const).filter((other) => other !== language)
          ),
    unknownShare
  );
  const typesetter = createTypesetter(theme, random);
  const composition: Composition = {
    random,
    theme,
    writer,
    alternateWriter,
    typesetter,
    dishes: [],
    fillings: Array.from({ length: 4 }, writer.writeIngredient),
  };
  const frames = Array.from({ length: columnCount }, (_, index): Frame => {
    const left = MARGIN_PX + index * (theme.columnWidthEm + theme.gutterEm) * BASE_FONT_SIZE_PX;
    return {
      left,
      right: left + theme.columnWidthEm * BASE_FONT_SIZE_PX,
      alignment: theme.isCentered ? 'center' : 'left',
    };
  });
  const pageFrame: Frame = {
    left: MARGIN_PX,
    right: frames.at(-1)?.right ?? 0,
    alignment: theme.isHeadingCentered || random.getBoolean(0.4) ? 'center' : 'left',
  };
  const writeFooters = (probability: number) =>
    Array.from({ length: random.getBoolean(probability) ? random.getInteger(1, 3) : 0 }, () =>
      writer.writePhrase('footers')
    );

  typesetter.cursor.top = MARGIN_PX;
  const restaurantName = random.getBoolean(isExcerpt ? 0.35 : 0.55)
    ? applyLetterCase(writer.writePhrase('titles'), styles.title)
    : null;
  typesetter.addParagraph(
    [
      {
        ...createRun(restaurantName ?? '', styles.title, 'title'),
        hasManualBreak: random.getBoolean(0.2),
      },
    ],
    pageFrame
  );
  if (random.getBoolean(0.25))
    typesetter.addParagraph(
      [
        createRun(
          writer.writePhrase('menuTitles'),
          restaurantName ? styles.heading : styles.title,
          'other'
        ),
      ],
      pageFrame
    );
  addNotes(composition, writeFooters(restaurantName && !isExcerpt ? 0.55 : 0.25), pageFrame);
  addGap(composition, theme.sectionGapEm);

  const addSections = (sectionFrames: Frame[]) => {
    for (
      let count = isExcerpt ? 1 : random.getInteger(1, Math.max(1, 4 - columnCount));
      count > 0;
      count -= 1
    )
      composeSection(composition, sectionFrames);
  };
  if (theme.headingsSpanColumns) addSections(frames);
  else fillColumns(composition, frames, (frame) => addSections([frame]));

  const legend =
    theme.markKind !== 'none' && random.getBoolean(0.7) ? writeLegend(composition) : [];
  addNotes(
    composition,
    [
      ...legend,
      ...(random.getBoolean(0.35) ? [writer.writePhrase('notices')] : []),
      ...writeFooters(0.4),
    ],
    pageFrame
  );
  return {
    language,
    restaurantName,
    dishes: composition.dishes,
    theme,
    words: typesetter.words,
    width: pageFrame.right + MARGIN_PX,
    height: typesetter.cursor.top + MARGIN_PX,
  };
}
