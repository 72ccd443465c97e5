import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Expo and React Native list their build tools as dependencies, but none of them ships in the app. */
const BUILD_TOOLS = [
  /^@(types|testing-library)\//,
  /^(@babel\/|babel-|metro-)(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist|schema-utils)/,
  /^@react-native\/(codegen|community-cli|gradle)/,
  /^(expo-modules-autolinking|hermes-compiler|yargs)$/,
];

/** Development dependencies that `generate-pages.ts` embeds in the panel page. */
const EMBEDDED_PACKAGES = ['lucide', '@fontsource/space-grotesk'];

interface Manifest {
  name: string;
  private?: boolean;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

export interface NpmPackage {
  name: string;
  license: string;
  owner: string;
  /** Empty if the package has no licence file. */
  licenseText: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  // The trailing slash selects the package when a Node module has the same name.
  const searchPaths = createRequire(`${parentDirectory}/`).resolve.paths(`${name}/`) ?? [];
  const directory = searchPaths.map((searchPath) => path.join(searchPath, name)).find(existsSync);
  if (!directory) throw new Error(`Package "${name}" is not installed`);
  return directory;
}

function readPackage(directory: string): NpmPackage {
  const { name, license, author } = readManifest(directory);
  const licenseText = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
  const owner = (typeof author === 'object' ? author.name : author) || `The ${name} authors`;
  return { name, license, owner, licenseText };
}

/** Lists the project's runtime dependencies, direct and transitive. */
export function listNpmPackages(projectDirectory: string): NpmPackage[] {
  const directories = new Set([
    projectDirectory,
    ...EMBEDDED_PACKAGES.map((name) => findPackageDirectory(name, projectDirectory)),
  ]);
  // Iterating a Set also visits the entries that are added meanwhile.
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!BUILD_TOOLS.some((pattern) => pattern.test(name)))
        directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...directories].filter((directory) => !readManifest(directory).private).map(readPackage);
}
