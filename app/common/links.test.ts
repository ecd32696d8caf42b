import {buildEmailUrl, buildResourceUrl} from './links';

it('keeps an e-mail address from adding a mailto header', () => {
  expect(buildEmailUrl('a?bcc=b&c@pantry.example')).toBe(
    'mailto:a%3Fbcc%3Db%26c@pantry.example',
  );
});

it('keeps a resource id inside its path segment', () => {
  expect(buildResourceUrl('https://food.example', 'node/1?x')).toBe(
    'https://food.example/site/node%2F1%3Fx',
  );
});
