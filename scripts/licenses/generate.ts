import { writeFileSync } from 'node:fs';
import { collectNotices } from './notices';

writeFileSync(
  'src/shell/licenses/generated/notices.json',
  `${JSON.stringify(collectNotices(process.cwd()), null, 2)}\n`,
);
