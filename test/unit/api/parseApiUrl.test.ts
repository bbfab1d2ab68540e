import { parseApiUrl } from '../../../api/parseApiUrl';

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
  'a release build rejects %p and names the variable',
  (value) => {
    expect(() => parseApiUrl(value, true)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a debug build accepts HTTP', () => {
  expect(parseApiUrl('http://localhost:3000', false)).toBe('http://localhost:3000');
});

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/', true)).toBe('https://api.example.com');
});
