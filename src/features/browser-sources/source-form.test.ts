import { expect, test } from 'vitest';
import { createFormFields, sourceFormSchema } from './source-form';

const FRAME = { widthPx: 1920, heightPx: 1080 };
const ALERT_URL = 'https://streamlabs.com/alert-box/v3/token';

function submitNewSource(fields, kind = 'page') {
  return sourceFormSchema.safeParse({ ...createFormFields(kind, undefined, FRAME), ...fields });
}

test.each([
  [{ page: ALERT_URL }, 'alert'],
  [{ page: ' dashboard.twitch.tv/widgets/alertbox#token' }, 'alert'],
  [{ page: '<p></p>', name: 'My Alerts' }, 'alert'],
  [{ page: 'https://example.com/map' }, 'overlay'],
  [{ page: 'https://example.com/map?alerts=off' }, 'overlay'],
  [{ page: '<p role="alert">Back soon</p>' }, 'overlay'],
])('the default role for %o is %s', (fields, expected) => {
  expect(submitNewSource(fields).data.role).toBe(expected);
});

test('a text is an overlay whatever its name', () => {
  expect(submitNewSource({ text: 'Spoiler', name: 'Spoiler alert' }, 'text').data.role).toBe('overlay');
});

test('a chosen role overrides the default', () => {
  expect(submitNewSource({ page: ALERT_URL, role: 'cover' }).data.role).toBe('cover');
});

test('an address that may hold alerts or a cover needs a chosen role', () => {
  const { error } = submitNewSource({ page: 'https://streamelements.com/overlay/id/token' });
  expect(error?.issues).toMatchObject([{ path: ['role'] }]);
});
