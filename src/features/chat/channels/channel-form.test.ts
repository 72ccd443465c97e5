import { expect, test } from 'vitest';
import { createChannelFormSchema, parseChannelText } from './channel-form';

test.each([
  'city_walks',
  ' City_Walks\n',
  '@City_Walks',
  '#CITY_WALKS',
  '“city_walks”',
  '\u200bcity_walks\ufeff',
  '＠ｃｉｔｙ＿ｗａｌｋｓ',
])('the name %j is cleaned up', (text) => {
  expect(parseChannelText(text, 'twitch')).toEqual({ platform: 'twitch', name: 'city_walks' });
});

test.each([
  'twitch.tv/city_walks',
  'https://www.twitch.tv/City_Walks/',
  'https://m.twitch.tv/city_walks/home?sr=a#top',
  'https://www.twitch.tv/popout/city_walks/chat?popout=',
  'https://www.twitch.tv/moderator/city_walks',
  'https://dashboard.twitch.tv/popout/u/city_walks/stream-manager/chat',
  'https://player.twitch.tv/?channel=city_walks&parent=example.com',
  'Watch me live at https://twitch.tv/city_walks!',
])('the link %j selects Twitch', (text) => {
  expect(parseChannelText(text, 'kick')).toEqual({ platform: 'twitch', name: 'city_walks' });
});

test.each([
  'Kick.com/City-Walks',
  'https://kick.com/city-walks?clip=clip_01',
  'https://kick.com/popout/city-walks/chat',
  '<https://player.kick.com/city-walks>',
])('the link %j selects Kick', (text) => {
  expect(parseChannelText(text, 'twitch')).toEqual({ platform: 'kick', name: 'city-walks' });
});

test.each([
  ['', /Enter the channel’s name/],
  ['@', /Enter the channel’s name/],
  ['city walks', /A Twitch name/],
  ['city-walks', /A Twitch name/],
  ['港のねこ', /as in the channel’s link/],
  ['walks\r\nJOIN #other', /A Twitch name/],
  ['walks,other', /A Twitch name/],
  ['https://twitch.tv', /names no channel/],
  ['https://www.twitch.tv/videos/123', /names no channel/],
  ['https://clips.twitch.tv/FunnyClip', /names no channel/],
  ['https://youtube.com/@walks', /Only twitch.tv and kick.com/],
  ['https://twitch.tv.example.com/walks', /Only twitch.tv and kick.com/],
])('%j is refused with its cause', (text, expectedError) => {
  expect(parseChannelText(text, 'twitch').error).toMatch(expectedError);
});

function parseKickForm(fields, otherChannels = []) {
  const form = { platform: 'kick', name: 'walks', chatroomId: '', ...fields };
  return createChannelFormSchema(otherChannels).safeParse(form);
}

test('a channel cannot be added twice', () => {
  const { error } = parseKickForm({ name: '@Walks' }, [{ platform: 'kick', name: 'walks' }]);
  expect(error.issues).toMatchObject([
    { path: ['name'], message: 'This Kick channel is already in the list' },
  ]);
});

test('the same name can be added on the other platform', () => {
  expect(parseKickForm({}, [{ platform: 'twitch', name: 'walks' }]).success).toBe(true);
});

test.each([' 5550123 ', '5,550,123', '{"id":1,"user_id":2,"chatroom": {\n "id": 5550123, "channel_id":1}}'])(
  'the chatroom id is read from %j',
  (chatroomId) => {
    expect(parseKickForm({ chatroomId }).data.chatroomId).toBe('5550123');
  },
);

test('a chatroom id that is not a number is refused', () => {
  expect(parseKickForm({ chatroomId: '12a' }).error.issues).toMatchObject([{ path: ['chatroomId'] }]);
});
