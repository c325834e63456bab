/**
 * Merges data files into one map by id. The files are not validated here, because that would triple
 * the load time: a test checks each against its schema, which makes the cast safe.
 */
export function mergeFiles<DataRecord>(files: readonly unknown[]): Map<string, DataRecord> {
  return new Map(files.flatMap((file) => Object.entries(file as Record<string, DataRecord>)));
}
