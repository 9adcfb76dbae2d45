import { parseArguments } from './parseArguments';

test('uses no region by default', () => {
  expect(parseArguments(['a.jpg', 'b.jpg'])).toEqual({ paths: ['a.jpg', 'b.jpg'] });
});

test('reads the established genera of --region', () => {
  const { establishedGenera } = parseArguments(['--region', 'nordics', 'a.jpg']);

  expect(establishedGenera).toContain('Ixodes');
  expect(establishedGenera).not.toContain('Amblyomma');
});

test('rejects an unknown region and lists the valid ones', () => {
  expect(() => parseArguments(['--region', 'mars'])).toThrow(/"mars" is not one of: .*nordics/);
});
