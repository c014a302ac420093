import { expect, test } from 'vitest';
import { appLink, pageLink, readCode, serverAddress } from './links';

const token = 'Ab-_'.repeat(5) + 'cd';
const server = 'https://club.example:8443';

test.each([
  [`courselist://join?t=${token}`, { token, server: null }],
  [appLink(token, server), { token, server }],
  [`${pageLink(token, server)}?from=chat`, { token, server }],
  ['https://example.org', null],
  ['WIFI:S:Hall;;', null],
  ['courselist://join?t=short', null],
  [`other://join?t=${token}`, null],
  [`courselist://join?t=${token}&s=ftp://example.org`, null],
  [`https://club.example@other.example/j/${token}`, null],
])('the code %s', (text, target) => {
  expect(readCode(text)).toEqual(target);
});

test.each([
  [' Club.Example/ ', 'https://club.example'],
  ['http://localhost:3000/', 'http://localhost:3000'],
  ['not an address', null],
  ['', null],
])('the server address %j', (typed, address) => {
  expect(serverAddress(typed)).toBe(address);
});
