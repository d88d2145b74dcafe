/** A copy of `members` without `value` if it was present, and otherwise with it. */
export function toggleMember<Value>(members: Iterable<Value>, value: Value): Set<Value> {
  const result = new Set(members);
  if (!result.delete(value)) result.add(value);
  return result;
}
