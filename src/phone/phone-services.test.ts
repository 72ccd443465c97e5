import { expect, test } from 'vitest';
import { createTestLibraries } from '../../test/stand-ins/phone-libraries';
import { createPhoneServices } from './phone-services';

test.each(['android', 'ios'])("a launch on %s creates none of the other platform's objects", (platform) => {
  expect(() => createPhoneServices(createTestLibraries(platform))).not.toThrow();
});

test("a launch on iOS excludes the app's data from backups", () => {
  const libraries = createTestLibraries('ios');
  createPhoneServices(libraries);
  expect(libraries.nitro.objects.IosPrivacy.excludeAppDataFromBackup).toHaveBeenCalledOnce();
});
