import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const NOT_AN_INPUT = /^(node_modules|testing|fixtures)$|\.(test|stories)\.tsx?$/;

/**
 * @param {string} entry
 * @returns {string[]}
 */
function filesUnder(entry) {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter(name => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap(name => filesUnder(path.join(entry, name)));
}

/**
 * Changes when a file among `inputs` is added, removed, renamed or edited.
 *
 * @param {string} root
 * @param {string[]} inputs files and folders, relative to `root`
 * @returns {string}
 */
export function fingerprint(root, inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(input => filesUnder(path.join(root, input)))) {
    hash.update(`${path.relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}
