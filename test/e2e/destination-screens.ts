import type { Locator } from '@playwright/test';
import type { PhoneDriver } from './support/phone-driver';

export function getButton(app: Locator, name: string) {
  return app.getByRole('button', { name, exact: true });
}

export function getField(app: Locator, label: string) {
  return app.getByLabel(label, { exact: true });
}

export async function openList(app: Locator) {
  await app.getByLabel(/^Destination:/).click();
}

export async function openNewDestination(app: Locator) {
  await openList(app);
  await getButton(app, 'Add').click();
}

/** The stored destinations with their keys. */
export function readSavedDestinations(phone: PhoneDriver) {
  return phone.evaluate(({ destinations }) =>
    Promise.all(
      destinations
        .getState()
        .map(async (saved) => ({ ...saved, ...(await destinations.readCredentials(saved)) })),
    ),
  );
}
