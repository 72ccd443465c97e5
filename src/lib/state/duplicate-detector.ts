/** The returned function records an id, and returns whether it is among the last `maxIdCount` recorded. */
export function createDuplicateDetector(maxIdCount: number): (id: string) => boolean {
  const ids = new Set<string>();
  return (id) => {
    if (ids.has(id)) return true;
    ids.add(id);
    if (ids.size > maxIdCount) {
      const [oldestId = ''] = ids;
      ids.delete(oldestId);
    }
    return false;
  };
}
