const MONTH_PREFIX = 'ropebeat:month:';
const SESSION_PREFIX = 'ropebeat:session:';

/** Every key that the app stores. docs/data-formats.md describes the values. */
export const STORAGE_KEYS = {
  settings: 'ropebeat:settings',
  overview: 'ropebeat:overview',
  tombstones: 'ropebeat:tombstones',
  incompleteHistory: 'ropebeat:incompleteHistory',
  /** `month` is yyyy-MM. */
  month: (month: string): string => MONTH_PREFIX + month,
  session: (sessionId: string): string => SESSION_PREFIX + sessionId,
  quarantine: (key: string, uuid: string): string => `ropebeat:quarantine:${uuid}:${key}`,
} as const;

function listSuffixes(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function listStoredMonths(keys: readonly string[]): string[] {
  return listSuffixes(keys, MONTH_PREFIX).sort();
}

export function listStoredSessionIds(keys: readonly string[]): string[] {
  return listSuffixes(keys, SESSION_PREFIX);
}
