import { randomInt } from 'node:crypto';
import { type BrowserContext, expect, type Page } from '@playwright/test';
import { LINK_ADDRESSES } from '../../../dev/environment/networks';
import { PANEL_PIN } from '../../integration/support/panel';
import type { PhoneDriver } from './phone-driver';

/** Enables the remote panel with `PANEL_PIN` on a free port, and resolves with its address once it listens. */
export async function enablePanel(phone: PhoneDriver): Promise<URL> {
  const remotePort = randomInt(20_000, 30_000);
  const getStatus = () => phone.evaluate(({ remote }) => remote.status.getState());
  await phone.evaluate(({ remote }, pin) => remote.pin.savePin(pin), PANEL_PIN);
  await phone.updateSettings({ remotePort });
  await phone.evaluate(({ remote }) => remote.setEnabled(true));
  await expect.poll(getStatus).not.toEqual({ state: 'starting' });

  const status = await getStatus();
  if (status.state === 'failed' && status.problem === 'portInUse') return enablePanel(phone);
  expect(status).toMatchObject({ state: 'listening' });
  return new URL(`http://${LINK_ADDRESSES.wifi}:${remotePort}`);
}

export async function submitPin(panel: Page, pin: string) {
  await panel.getByLabel('PIN').fill(pin);
  await panel.getByRole('button', { name: 'Connect' }).click();
}

export async function openPanel(context: BrowserContext, url: URL, pin: string): Promise<Page> {
  const panel = await context.newPage();
  await panel.goto(url.href);
  await submitPin(panel, pin);
  return panel;
}
