import { posix } from 'node:path';
import { alg, Graph } from '@dagrejs/graphlib';
import { isSubset, uniqBy } from 'es-toolkit';

/** An import or an include. Both are file paths from the project's root. */
export interface Dependency {
  from: string;
  to: string;
}

/**
 * The directories at which the two paths diverge, so that a feature counts as one node with its subdirectories.
 * A directory's own files are one node beside those subdirectories.
 */
function getDirectoryEdge({ from, to }: Dependency): [string, string] {
  const fromParts = posix.dirname(from).split('/');
  const toParts = posix.dirname(to).split('/');
  let depth = 0;
  while (depth < fromParts.length && fromParts[depth] === toParts[depth]) depth++;
  return [fromParts.slice(0, depth + 1).join('/'), toParts.slice(0, depth + 1).join('/')];
}

/** Returns each cycle of directories, with one dependency for each of its edges. */
export function findDirectoryCycles(dependencies: Dependency[]): Dependency[][] {
  const edges = uniqBy(dependencies, (dependency) => getDirectoryEdge(dependency).join()).filter(
    ({ from, to }) => posix.dirname(from) !== posix.dirname(to),
  );
  const graph = new Graph();
  for (const edge of edges) graph.setEdge(...getDirectoryEdge(edge));
  return alg
    .findCycles(graph)
    .map((cycle) => edges.filter((edge) => isSubset(cycle, getDirectoryEdge(edge))));
}
