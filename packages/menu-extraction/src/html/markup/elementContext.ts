import { type Element, getAttribute } from '../htmlDocument';

/** What an element's class or microdata property says about its text. */
export type RoleHint = 'section' | 'price' | 'tag' | 'description' | 'name';

/** The properties that an element passes on to its content. */
export interface ElementContext {
  element?: Element;
  parent?: ElementContext;
  /** Counts the ancestors that group content, and none that only format it. */
  depth: number;
  /** The selectors of the nearest grouping ancestors. Equal parts of equal records share it. */
  path: string[];
  /** The formatting inside the nearest grouping ancestor, such as bold or a colour. */
  format: string;
  /** 0 for body text, 1 for bold, and from 2 for `h6` to 7 for `h1`. */
  rank: number;
  /** From inline styles only; 0 when there is none. */
  fontSize: number;
  hint?: RoleHint;
  /** The nearest ancestor that looks like navigation, a footer, a dialog or reviews. */
  boilerplate?: Element;
  /** The target of the enclosing link, or "#" inside a button. */
  href?: string;
}

export const ROOT_CONTEXT: ElementContext = {
  depth: 0,
  path: [],
  format: '',
  rank: 0,
  fontSize: 0,
};

export const PAGE_TITLE_RANK = 7;

const PATH_LENGTH = 3;
const MAX_CLASS_LENGTH = 400;
const FORMATS: Record<string, string> = {
  b: 'b',
  strong: 'b',
  i: 'i',
  em: 'i',
  u: 'u',
  font: '',
  big: 'b',
  mark: '',
  nobr: '',
};
const FONT_DECLARATION_PATTERN = /(?<![\w-])(?:font-(?:size|weight|style)|color) ?:[^;]+/g;
/** Classes that differ between the records of one list. */
const VARIABLE_CLASS_PATTERN =
  /\d{3}|^(?:filter|delay|wow|fade|animate|aos|is|has-post|col|[mp][tbsexylr]?|cat|category|tag|product_cat|product_tag|item(?=-\d))(?:[-_A-Z]|$)|(?:^|-)(?:active|show|hidden|odd|even|first|last|featured|selected|reveal)$/;
const HINT_PATTERNS: [RoleHint, RegExp][] = [
  [
    'description',
    /(?:desc\w*|\bdes|ingred\w*|beschreibung|zutaten|omschrijving|excerpt|compo\w*tion)(?: text)?,/,
  ],
  [
    'price',
    /(?:prices?|preis|prix|precio|prezzo|preco|prijs|fiyat|cost|amount)(?: tag| top| bottom| value| text)?,/,
  ],
  [
    'tag',
    /\b(?:badges?|tags?|pill|chip|ribbon|allerg\w+|alerg\w+|diet\w*|rating|stars|kcal|calories)(?: info| list| icons?| codes?| text)?,/,
  ],
  [
    'section',
    /\b(?:(?:sub)?section|(?:sub)?categor\w+|kategorie|cat|group|course|accordion|tab) (?:title|name|head\w*),|\bmenu category,/,
  ],
  ['name', /(?<!\bheading |\bsub ?)(?:name|title|titel|titre|titulo|titolo|\bnome?|nombre|naam),/],
];
const BOILERPLATE_TAGS = new Set(['nav', 'footer', 'dialog', 'address']);
const BOILERPLATE_ROLE_PATTERN =
  /^(?:navigation|banner|contentinfo|(?:alert)?dialog|search|tablist|menubar)$/;
const BOILERPLATE_CLASS_PATTERN =
  /\b(?:nav|navbar|navigation|breadcrumbs?|(?:site|page|main) (?:footer|header)|dropdown menu|sub menu|mini cart|cookies? (?:banner|notice|bar|law\b[\w ]*)|consent|gdpr|newsletter|comments|modal|faq|gallery|(?:testimonials?|reviews?)(?: section| card| item)?),|(?:^|, )footer,/;

/** Returns the words of `names` in lower case, with a comma after each name: "menu item, odd, ". */
export function splitIdentifiers(names: string): string {
  return (
    `${names.slice(0, MAX_CLASS_LENGTH)} `
      .replace(/\s+/g, ', ')
      // CSS modules append a hash.
      .replace(/__(?=\w*[A-Z\d])[\w-]{5},/g, ',')
      .replace(/(?<=[a-z])(?=[A-Z])|[-_]+/g, ' ')
      .toLowerCase()
  );
}

function isBoilerplate(element: Element, parent: ElementContext, identifiers: string): boolean {
  // A card's footer holds its price.
  if (
    element.tagName === 'footer' &&
    parent.path.some((selector) => /^(?:article|li)\b|card/.test(selector))
  )
    return false;
  return (
    BOILERPLATE_TAGS.has(element.tagName) ||
    BOILERPLATE_ROLE_PATTERN.test(getAttribute(element, 'role')) ||
    BOILERPLATE_CLASS_PATTERN.test(identifiers + splitIdentifiers(getAttribute(element, 'id')))
  );
}

/** The class of a wrapper, such as "name-and-price", does not say which of its parts is which. */
function findHint({ childNodes }: Element, identifiers: string): RoleHint | undefined {
  const hint = identifiers
    ? HINT_PATTERNS.find(([, pattern]) => pattern.test(identifiers))?.[0]
    : undefined;
  if (!hint || childNodes.some((child) => 'value' in child && /\p{L}/u.test(child.value)))
    return hint;
  const parts = childNodes.filter((child) => 'childNodes' in child && child.childNodes.length > 0);
  const isList = new Set(parts.map(({ nodeName }) => nodeName)).size === 1;
  if (hint === 'tag' || hint === 'description')
    return parts.length <= 1 || (isList && parts[0]?.nodeName !== 'div') ? hint : undefined;
  return parts.length <= 1 ? hint : undefined;
}

function getRank(tagName: string, className: string, style: string, parentRank: number): number {
  const headingLevel =
    /^h([1-6])$/.exec(tagName)?.[1] ?? /(?:^| )h([1-6])(?: |$)/.exec(className)?.[1];
  if (headingLevel) return 8 - Number(headingLevel);
  if (tagName === 'small' || (parentRank === 1 && /weight:(?:normal|[1-4]00)/.test(style)))
    return 0;
  const isBold =
    /^(?:b|strong|big|th|dt|summary|caption|legend)$/.test(tagName) ||
    /weight:(?:bold|[6-9]00)/.test(style) ||
    /bold\b|font-(?:medium|black)/.test(className);
  return Math.max(parentRank, Number(isBold));
}

export function createElementContext(element: Element, parent: ElementContext): ElementContext {
  const { tagName } = element;
  const className = getAttribute(element, 'class').slice(0, MAX_CLASS_LENGTH);
  const roleName = getAttribute(element, 'itemprop', 'data-hook', 'data-testid', 'data-aid');
  const identifiers = className || roleName ? splitIdentifiers(`${className} ${roleName}`) : '';
  const inlineStyle = getAttribute(element, 'style');
  const style = (inlineStyle.toLowerCase().match(FONT_DECLARATION_PATTERN) ?? [])
    .join()
    .replaceAll(' ', '');
  const isEditorSpan =
    tagName === 'span' &&
    (className ? /^(?:wix|color_|sqsrte)/.test(className) : inlineStyle !== '');
  const format = isEditorSpan ? '' : FORMATS[tagName];
  const classes = className
    .split(/\s+/)
    .filter((name) => name && !VARIABLE_CLASS_PATTERN.test(name));
  const selector = [
    tagName,
    ...classes,
    roleName.replace(/\d/g, ''),
    getAttribute(element, 'lang'),
    style,
  ]
    .filter(Boolean)
    .join('.');
  const isControl = tagName === 'button' || /\b(?:btn|button),/.test(identifiers);
  const rank = getRank(tagName, className, style, parent.rank);
  const isFormatting = typeof format === 'string';
  return {
    element,
    parent,
    depth: parent.depth + Number(!isFormatting),
    path: isFormatting ? parent.path : [selector, ...parent.path.slice(0, PATH_LENGTH - 1)],
    format: isFormatting
      ? parent.format +
        (format && classes.length > 0
          ? selector
          : format + style + getAttribute(element, 'size') + getAttribute(element, 'color'))
      : '',
    rank,
    fontSize: Number(/size:([\d.]+)p[xt]/.exec(style)?.[1] ?? parent.fontSize),
    hint:
      findHint(element, identifiers) ??
      (rank > Math.max(1, parent.rank) && parent.hint !== 'section' && parent.hint !== 'name'
        ? undefined
        : parent.hint),
    boilerplate: isBoilerplate(element, parent, identifiers) ? element : parent.boilerplate,
    href: isControl ? '#' : tagName === 'a' ? getAttribute(element, 'href') : parent.href,
  };
}
