import { readdirSync, readFileSync } from 'node:fs';
import { PLURAL_SUFFIX, readLocaleMessages } from '../../../../test/readLocaleMessages';

/** These are read as whole objects, by id. */
const OBJECT_NAMESPACES = ['countries', 'diseases', 'native', 'regions', 'removal', 'species'];

const source = ['src', 'tools/release']
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`),
  )
  .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

const removeNamespace = (key) => key.replace(/^\w+:/, '');
const sourceWords = new Set([...source.match(/\w+/g), ...source.match(/[\w-]+/g)]);
const literalKeys = new Set(
  [...source.matchAll(/'([\w.:]+)'/g)].map((match) => removeNamespace(match[1])),
);
/** `symptoms.${id}` becomes /^symptoms\.[\w-]+$/. */
const templatePatterns = [...source.matchAll(/`((?:[\w.:]|\$\{[^}]+\})+)`/g)]
  .map((match) => removeNamespace(match[1]).split(/\$\{[^}]+\}/))
  .filter((parts) => /\w/.test(parts.join('')))
  .map((parts) => new RegExp(`^${parts.join('[\\w-]+').replaceAll('.', '\\.')}$`));

function isKeyUsed(key) {
  const [namespace, path] = key
    .replace(PLURAL_SUFFIX, '')
    .replace(/\.\d+$/, '')
    .split(':');
  if (literalKeys.has(path)) return true;
  const isReadDynamically =
    OBJECT_NAMESPACES.includes(namespace) || templatePatterns.some((pattern) => pattern.test(path));
  return isReadDynamically && path.split('.').every((segment) => sourceWords.has(segment));
}

test('the source uses every English key', () => {
  const keys = [...readLocaleMessages('en').keys()].filter((key) => key !== 'common:languageName');

  expect(keys.filter((key) => !isKeyUsed(key))).toEqual([]);
});
