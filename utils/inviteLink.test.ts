import { parseInviteToken } from './inviteLink';

const TOKEN = '0123456789abcdef0123456789abcdef';

it.each([
  `https://rowan.example.com/join/${TOKEN}`,
  `rowan://join/${TOKEN}`,
  `Join “Smiths” on Rowan: https://rowan.example.com/join/${TOKEN}. See you!`,
  `https://rowan.example.com/join/${TOKEN}?utm_source=chat`,
  ` ${TOKEN.toUpperCase()}\n`,
])('finds the token in %j', (text) => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

it.each(['', 'hello', 'https://rowan.example.com/join/0123'])('finds no token in %j', (text) => {
  expect(parseInviteToken(text)).toBeNull();
});
