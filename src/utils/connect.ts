/** Joins ids by the given links. The result names one fixed member of any id's group. */
export function connect(links: Iterable<readonly [string, string]>): (id: string) => string {
  const parents = new Map<string, string>();

  function groupOf(id: string): string {
    let root = id;
    for (let parent = parents.get(root); parent; parent = parents.get(root)) root = parent;
    if (root !== id) parents.set(id, root);
    return root;
  }

  for (const [one, other] of links) {
    const [from, to] = [groupOf(one), groupOf(other)];
    if (from !== to) parents.set(from, to);
  }
  return groupOf;
}
