import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const FEATURES_DIRECTORY = join(__dirname, '..', 'src', 'features');
const STREAM_DIRECTORY = join(__dirname, '..', 'src', 'stream');
/** One such character makes Hermes store the whole page in UTF-16, at twice the size. */
const NON_ASCII = /\P{ASCII}/gu;

function bundleFile(path: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path],
    bundle: true,
    minify: true,
    write: false,
    loader: { '.woff2': 'dataurl' },
    target: ['chrome100', 'safari16'],
  });
  return outputFiles.map(({ text }) => text.trim()).join('');
}

/** esbuild escapes non-ASCII characters everywhere but in regular expressions. */
function bundleScript(pageDirectory: string): string {
  const escapeCodeUnit = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return bundleFile(join(pageDirectory, 'main.ts')).replace(NON_ASCII, (character) =>
    character.split('').map(escapeCodeUnit).join(''),
  );
}

/** Inlines `style.css` and `main.ts` where `index.html` links them, so the page needs no other request. */
function buildPage(pageDirectory: string): string {
  return readFileSync(join(pageDirectory, 'index.html'), 'utf8')
    .replace(NON_ASCII, (character) => `&#${character.codePointAt(0)};`)
    .replace(
      /<link [^>]*href="style\.css"[^>]*>/,
      () => `<style>${bundleFile(join(pageDirectory, 'style.css'))}</style>`,
    )
    .replace(/<script [^>]*src="main\.ts"[^>]*>/, () => `<script>${bundleScript(pageDirectory)}`);
}

/** A directory without `index.html` holds a script that is injected into other pages. */
function buildOutput(pageDirectory: string): { html: string } | { script: string } {
  return existsSync(join(pageDirectory, 'index.html'))
    ? { html: buildPage(pageDirectory) }
    : { script: bundleScript(pageDirectory) };
}

const directories = [FEATURES_DIRECTORY, STREAM_DIRECTORY].flatMap((parent) =>
  readdirSync(parent).map((name) => join(parent, name)),
);

// The output is committed, because `npm ci` compiles nothing. `--check` fails if it is stale.
for (const directory of directories) {
  const pageDirectory = join(directory, 'page');
  if (!existsSync(pageDirectory)) continue;
  const outputDirectory = join(directory, 'generated');
  const outputPath = join(outputDirectory, 'page.json');
  const output = `${JSON.stringify(buildOutput(pageDirectory))}\n`;
  if (!process.argv.includes('--check')) {
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(outputPath, output);
  } else if (readFileSync(outputPath, 'utf8') !== output) {
    throw new Error(`${outputPath} is stale. Run npm run generate:pages.`);
  }
}
