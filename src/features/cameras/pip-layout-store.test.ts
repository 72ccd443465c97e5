import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';

test('a draft with PiP off closes the second camera until it is discarded', async () => {
  const { runtime, deviceState } = await launchTestApp();
  runtime.pipLayout.updateDraft({ enabled: false });
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest.cameras).toHaveLength(1);

  runtime.pipLayout.discardDraft();
  await vi.advanceTimersByTimeAsync(100);
  expect(deviceState.cameraRequest.cameras).toHaveLength(2);
});

test('a swap does not store the draft', async () => {
  const { runtime, storage } = await launchTestApp();
  runtime.pipLayout.updateDraft({ enabled: false });
  await runtime.pipLayout.update({ mainCamera: 'front' });

  const restarted = await launchTestApp({ storage });
  expect(restarted.runtime.pipLayout.getState()).toMatchObject({ enabled: true, mainCamera: 'front' });
});

test('a saved draft survives a restart', async () => {
  const { runtime, storage } = await launchTestApp();
  runtime.pipLayout.updateDraft({ enabled: false, x: 0.1 });
  await runtime.pipLayout.saveDraft();

  const restarted = await launchTestApp({ storage });
  expect(restarted.runtime.pipLayout.getState()).toMatchObject({ enabled: false, x: 0.1 });
});

test('a command that turns PiP off overrides the draft', async () => {
  const { runtime } = await launchTestApp();
  runtime.pipLayout.updateDraft({ enabled: true, x: 0.1 });
  runtime.cameraManager.setPipEnabled(false);
  expect(runtime.pipLayout.getState()).toMatchObject({ enabled: false, x: 0.1 });
});
