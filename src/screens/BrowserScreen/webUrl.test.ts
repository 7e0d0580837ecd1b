import {getWebHost, isWebUrl} from './webUrl';

test.each([
  ['https://blog.example.com/post/1', 'blog.example.com'],
  ['HTTP://Example.com:8080?page=1', 'example.com'],
  ['https://example.com/@author/1', 'example.com'],
  ['https://blog.example.com@other.example/', 'other.example'],
  ['https://other.example\\@blog.example.com/', 'other.example'],
])('the host of %s is %s', (url, expected) => {
  expect(getWebHost(url)).toBe(expected);
});

test.each([
  'intent://open',
  'tel:0200000000',
  'file:///notes.txt',
  'javascript:void(0)',
  'https://',
])('%s is not a web URL', url => expect(isWebUrl(url)).toBe(false));
