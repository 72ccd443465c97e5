import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const FEATURES_DIRECTORY = join(__dirname, '..', 'src', 'features');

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

/** Inlines `style.css` and `main.ts` where `index.html` links them, so the page needs no other request. */
function buildPage(pageDirectory: string): string {
  return readFileSync(join(pageDirectory, 'index.html'), 'utf8')
    .replace(
      /<link [^>]*href="style\.css"[^>]*>/,
      () => `<style>${bundleFile(join(pageDirectory, 'style.css'))}</style>`,
    )
    .replace(
      /<script [^>]*src="main\.ts"[^>]*>/,
      () => `<script>${bundleFile(join(pageDirectory, 'main.ts'))}`,
    );
}

// The output is committed, because `npm ci` compiles nothing. `--check` fails if it is stale.
for (const feature of readdirSync(FEATURES_DIRECTORY)) {
  const pageDirectory = join(FEATURES_DIRECTORY, feature, 'page');
  if (!existsSync(pageDirectory)) continue;
  const outputDirectory = join(FEATURES_DIRECTORY, feature, 'generated');
  const outputPath = join(outputDirectory, 'page.json');
  const output = `${JSON.stringify({ html: buildPage(pageDirectory) })}\n`;
  if (!process.argv.includes('--check')) {
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(outputPath, output);
  } else if (readFileSync(outputPath, 'utf8') !== output) {
    throw new Error(`${outputPath} is stale. Run npm run generate:pages.`);
  }
}
