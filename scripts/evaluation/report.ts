import Table from 'cli-table3';

export function formatShare(count: number, total: number): string {
  return total === 0 ? '–' : `${((100 * count) / total).toFixed(1)}%`;
}

/** Prints the metrics of `results`, overall and per language, and then `detailLines`. */
export function printLanguageReport<Result>(
  title: string,
  results: Result[],
  getLanguage: (result: Result) => string | undefined,
  measureResults: (results: Result[]) => Record<string, string | number>,
  detailLines: string[]
): void {
  const table = new Table({
    head: [title, 'inputs', ...Object.keys(measureResults(results))],
    style: { head: [], border: [], compact: true },
  });
  const languages = new Set(results.flatMap((result) => getLanguage(result) ?? []).sort());
  for (const language of ['all', ...languages]) {
    const selected = results.filter(
      (result) => language === 'all' || getLanguage(result) === language
    );
    table.push([language, selected.length, ...Object.values(measureResults(selected))]);
  }
  process.stdout.write(
    `${table.toString()}\n${detailLines.map((line) => `  ${line}\n`).join('')}\n`
  );
}
