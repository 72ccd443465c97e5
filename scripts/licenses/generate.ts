import { writeFileSync } from 'node:fs';
import { collectNotices } from './notices';

/** One item on each line, for readable diffs. */
function formatList(items: unknown[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
}

const { libraries, paragraphs } = collectNotices(process.cwd());
writeFileSync(
  'src/shell/licenses/generated/notices.json',
  `{"libraries":${formatList(libraries)},"paragraphs":${formatList(paragraphs)}}\n`,
);
