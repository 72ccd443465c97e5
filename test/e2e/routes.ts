import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/server/expo-cli';

/** The path of every screen, from the router's files, so that a test covers a new screen by itself. */
export function listRoutes(): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, 'src/app'), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /^[a-z].*\.tsx$/.test(fileName))
    .map((fileName) => `/${fileName.replace(/(\/?index)?\.tsx$/, '')}`)
    .sort();
}
