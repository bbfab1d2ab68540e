import { RESOURCES } from '../../locales/resources';

/** Maps each key path to the sorted placeholders in its text. */
function listPlaceholders(node: unknown, keyPath = ''): Record<string, string[]> {
  if (typeof node === 'string') return { [keyPath]: [...new Set(node.match(/{{.*?}}/g))].sort() };
  return Object.fromEntries(
    Object.entries(node as object).flatMap(([key, child]) =>
      Object.entries(listPlaceholders(child, `${keyPath}.${key}`)),
    ),
  );
}

test.each(['de', 'es'] as const)('%s has the keys and placeholders of en', (language) => {
  expect(listPlaceholders(RESOURCES[language].translation)).toEqual(
    listPlaceholders(RESOURCES.en.translation),
  );
});
