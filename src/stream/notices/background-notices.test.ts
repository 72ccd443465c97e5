import { expect, test } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { listNoticeCodes } from '../../../test/stand-ins/notices';

test('a notice shows while the system refuses background running', async () => {
  const { runtime, goLive, setBackgroundFailure } = await launchTestApp();
  await goLive();
  setBackgroundFailure(true);
  expect(listNoticeCodes(runtime)).toEqual(['backgroundRefused']);
  setBackgroundFailure(false);
  expect(listNoticeCodes(runtime)).toEqual([]);
});
