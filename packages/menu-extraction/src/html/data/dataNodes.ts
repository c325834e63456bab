import { type DataObject, isDataObject } from './dataObject';
import { decodeApolloCache } from './serializedState';

/** An object in a page's data, and where it is. */
export interface DataNode {
  object: DataObject;
  /** The property that holds the object, or the array that it is in. */
  key: string;
  parent?: DataNode;
}

/** Reads a row such as `["Margherita", "tomato, basil", 9.5]` as an object. */
function convertRow(row: readonly unknown[]): DataObject | undefined {
  if (row.length < 2 || row.length > 5) return undefined;
  const isText = (cell: unknown) =>
    typeof cell === 'string' && /\p{L}{2}/u.test(cell) && !/\.\w{3,4}$/.test(cell);
  const [name, description] = row.filter(isText);
  const price = row
    .slice(1)
    .find(
      (cell) =>
        typeof cell === 'number' || (typeof cell === 'string' && /^\D?\d[\d.,]* ?\D?$/.test(cell))
    );
  return name === row[0] && price !== undefined ? { name, description, price } : undefined;
}

/** Lists the objects in `values` in source order. Uses no recursion, as JSON has no depth limit. */
export function listDataNodes(values: readonly unknown[]): DataNode[] {
  const nodes: DataNode[] = [];
  const stack: { value: unknown; key: string; parent?: DataNode }[] = [{ value: values, key: '' }];
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { key, parent } = entry;
    const value = Array.isArray(entry.value)
      ? (convertRow(entry.value) ?? entry.value)
      : decodeApolloCache(entry.value);
    if (Array.isArray(value)) {
      for (const element of value.toReversed()) stack.push({ value: element, key, parent });
    } else if (isDataObject(value)) {
      const node = { object: value, key, parent };
      nodes.push(node);
      for (const [childKey, child] of Object.entries(value).reverse()) {
        if (typeof child === 'object') stack.push({ value: child, key: childKey, parent: node });
      }
    }
  }
  return nodes;
}

/** Returns the schema.org types of `node`, separated by spaces. */
export function getSchemaType({ object }: DataNode): string {
  return [object['@type']]
    .flat()
    .filter((type) => typeof type === 'string')
    .join(' ');
}
