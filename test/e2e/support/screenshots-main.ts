// Usage: npm run screenshots -- [--live] [--size small|large] [--orientation portrait|landscape] [route ...]
import { parseArgs } from 'node:util';
import { kebabCase } from 'es-toolkit';
import { z } from 'zod';
import { runMain } from '../../../dev/run-main';
import { launchHarness } from './harness';

const sizeSchema = z.enum(['small', 'large']);
const orientationSchema = z.enum(['portrait', 'landscape']);

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { live: { type: 'boolean' }, size: { type: 'string' }, orientation: { type: 'string' } },
  });
  const sizes = values.size ? [sizeSchema.parse(values.size)] : sizeSchema.options;
  const orientations = values.orientation
    ? [orientationSchema.parse(values.orientation)]
    : orientationSchema.options;

  const { phone, received, close } = await launchHarness({ initialSettings: {} });
  try {
    await phone.waitForPreview();
    if (values.live) await Promise.all([phone.goLive(), received.waitForFrame()]);
    for (const route of positionals.length > 0 ? positionals : ['/']) {
      await phone.openRoute(route);
      for (const size of sizes) {
        for (const orientation of orientations) {
          const name = `${kebabCase(route) || 'live'}-${size}-${orientation}`;
          console.log(await phone.captureScreenshot(name, { size, orientation }));
        }
      }
    }
  } finally {
    await close();
  }
});
