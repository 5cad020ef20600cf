import { number, object } from 'yup';
import { createSourceReader } from '../../pipeline/sourceReader.js';
import { createTemporaryDirectory } from './fixtures.js';

const readContent = (content) =>
  createSourceReader(createTemporaryDirectory({ 'sample.json': content }))(
    'sample.json',
    object({ games: number().required() }),
  );

it('reads a file with a byte order mark and CRLF line endings', () => {
  expect(readContent('\uFEFF{\r\n"games": 3\r\n}\r\n')).toEqual({ games: 3 });
});

it.each([
  ['a missing file', undefined, 'sample.json: file not found'],
  ['an empty file', '', 'sample.json: Unexpected end of JSON input'],
  ['a missing field', {}, 'sample.json: games is a required field'],
  ['a number written as text', { games: '3' }, 'sample.json: games must be a `number` type'],
])('names %s', (fault, content, expectedMessage) => {
  expect(() => readContent(content)).toThrow(expectedMessage);
});

it('truncates a large rejected value in the message', () => {
  expect(() => readContent(Array(10_000).fill('row'))).toThrow(/sample\.json: .{200}$/s);
});
