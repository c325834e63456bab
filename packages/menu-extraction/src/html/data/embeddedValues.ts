import { type AnyNode, type CallExpression, type FunctionExpression, parse } from 'acorn';
import { recursive } from 'acorn-walk';

import { getAttribute, getRawText, type HtmlDocument } from '../htmlDocument';
import { decodeAstroProps, decodeNuxtPayload } from './serializedState';

const MIN_JSON_LENGTH = 80;
/** Analytics and framework code lacks these, and is not worth parsing. */
const MENU_DATA_PATTERN =
  /(?:price|preis|prix|precio|prezzo|pre[cç]o|prijs|fiyat|desc|ingred)\w{0,12}\\?["']?\s?:|(?:menu|dishes)\w{0,12}\s?=\s?[[{]/i;

/** Returns no value for malformed JSON, which a browser would ignore as well. */
function parseJson(text: string): unknown[] {
  try {
    const json = /^%[57]B/.test(text) ? decodeURIComponent(text) : text;
    // Templates leave raw line breaks inside strings.
    return [JSON.parse(json.replace(/[\n\r\t]/g, ' '))];
  } catch {
    return [];
  }
}

/** Returns the value of a literal. Whatever would have to be evaluated becomes undefined. */
function readLiteral(node: AnyNode | null, parameters?: ReadonlyMap<string, unknown>): unknown {
  switch (node?.type) {
    case 'Identifier':
      return parameters?.get(node.name);
    case 'Literal':
      return node.regex ? undefined : node.value;
    case 'TemplateLiteral':
      return node.expressions.length === 0 ? node.quasis[0]?.value.cooked : undefined;
    case 'ArrayExpression':
      return node.elements.map((element) => readLiteral(element, parameters));
    case 'ObjectExpression':
      return Object.fromEntries(
        node.properties.flatMap((property) =>
          property.type === 'Property' && !property.computed
            ? [
                [
                  property.key.type === 'Identifier'
                    ? property.key.name
                    : String(readLiteral(property.key)),
                  readLiteral(property.value, parameters),
                ],
              ]
            : []
        )
      );
    default:
      return undefined;
  }
}

/** Nuxt 2 passes each repeated value as an argument: `(function (a) { … })(9.5)`. */
function readParameters({ params }: FunctionExpression, call: CallExpression) {
  return new Map(
    params.flatMap((parameter, index) => {
      const argument = call.arguments[index];
      return parameter.type === 'Identifier' && argument?.type === 'Literal'
        ? [[parameter.name, readLiteral(argument)] as const]
        : [];
    })
  );
}

/** Returns the outermost literals of a script. The script is parsed and never run. */
function readScriptLiterals(source: string): unknown[] {
  const values: unknown[] = [];
  let parameters: ReadonlyMap<string, unknown> | undefined;
  const collectLiteral = (node: AnyNode) => void values.push(readLiteral(node, parameters));
  try {
    recursive(
      parse(source, {
        ecmaVersion: 'latest',
        allowImportExportEverywhere: true,
        allowAwaitOutsideFunction: true,
      }),
      false,
      {
        ArrayExpression(node, isNested, visit) {
          if (!isNested) collectLiteral(node);
          for (const element of node.elements) if (element) visit(element, true);
        },
        ObjectExpression(node, isNested, visit) {
          if (!isNested) collectLiteral(node);
          for (const property of node.properties) visit(property, true);
        },
        CallExpression(node, isNested, visit) {
          const outerParameters = parameters;
          if (node.callee.type === 'FunctionExpression')
            parameters = readParameters(node.callee, node);
          visit(node.callee, isNested);
          parameters = outerParameters;
          for (const argument of node.arguments) visit(argument, isNested);
        },
        Function: ({ body }, _isNested, visit) => visit(body, false),
        Literal({ value }) {
          if (typeof value === 'string' && looksLikeJson(value)) values.push(...parseJson(value));
        },
      }
    );
  } catch (error) {
    // A script with a syntax error, or nested beyond the call stack, has no readable data.
    if (!(error instanceof SyntaxError || error instanceof RangeError)) throw error;
  }
  return values;
}

function looksLikeJson(text: string): boolean {
  return text.length >= MIN_JSON_LENGTH && /^\s*[[{]/.test(text);
}

/** Next.js streams a page's data as rows of "id:JSON", cut into chunks at arbitrary offsets. */
function readNextRows(sources: readonly string[]): unknown[] {
  const chunks = sources.flatMap((source) =>
    parseJson(/^self\.__next_f\.push\(\[1,(".*")\]\)/s.exec(source)?.[1] ?? '""')
  );
  return chunks
    .join('')
    .split('\n')
    .filter((row) => MENU_DATA_PATTERN.test(row))
    .flatMap((row) => parseJson(row.slice(row.indexOf(':') + 1)));
}

/** Returns the data in the page: JSON-LD, other JSON, and the literals of inline scripts. */
export function collectEmbeddedValues({ elements }: HtmlDocument): unknown[] {
  const scripts = elements
    .filter(({ tagName }) => tagName === 'script')
    .map((script) => ({
      isJson: /json/i.test(getAttribute(script, 'type')),
      isNuxtPayload: getAttribute(script, 'id') === '__NUXT_DATA__',
      source: getRawText(script).trim(),
    }));
  return [
    ...scripts.flatMap(({ isJson, isNuxtPayload, source }) => {
      if (isNuxtPayload) return parseJson(source).map(decodeNuxtPayload);
      if (isJson) return parseJson(source);
      return !source.startsWith('self.__next_f') && MENU_DATA_PATTERN.test(source)
        ? readScriptLiterals(source)
        : [];
    }),
    ...readNextRows(scripts.map(({ source }) => source)),
    ...elements.flatMap(({ attrs, tagName }) =>
      attrs
        .filter(({ value }) => looksLikeJson(value) && MENU_DATA_PATTERN.test(value))
        .flatMap(({ value }) => parseJson(value))
        .map((value) => (tagName === 'astro-island' ? decodeAstroProps(value) : value))
    ),
  ];
}

/** Returns the data in a JSON file or a script that a page loads. */
export function readDataFile(file: Buffer): unknown[] {
  const source = new TextDecoder().decode(file);
  if (looksLikeJson(source)) return parseJson(source);
  return MENU_DATA_PATTERN.test(source) ? readScriptLiterals(source) : [];
}
