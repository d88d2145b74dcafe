type Fields = Record<string, unknown>;

function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function mergeFields(target: Fields, before: Fields, after: Fields): Fields {
  const merged = { ...target };
  for (const key of Object.keys({ ...before, ...after })) {
    const value = after[key];
    if (value === undefined) {
      delete merged[key];
    } else if (!isObject(value)) {
      merged[key] = value;
    } else if (!isSameJson(before[key], value)) {
      merged[key] = mergeFields(
        isObject(target[key]) ? target[key] : {},
        isObject(before[key]) ? before[key] : {},
        value,
      );
    }
  }
  return merged;
}

/**
 * Applies the difference between `before` and `after` to `target`. An edited object keeps all of
 * its primitive and array fields, because they are valid only together, like a value and its note.
 */
export function mergeEdits<Values extends Fields>(
  target: Values,
  before: Values,
  after: Values,
): Values {
  return isSameJson(before, after) ? target : (mergeFields(target, before, after) as Values);
}
