import { captureWarnings, launchApp, PRIVATE_TEXT } from '@/test/unit/persistence/harness';

const warnings = captureWarnings();

test('scripts are listed newest first, and an edit keeps the order', () => {
  const app = launchApp();
  app.scripts.createScript({ title: 'First', body: 'One.' });
  app.scripts.createScript({ title: 'Second', body: 'Two.' });
  const [second, first] = app.scripts.scripts;
  expect(first).toMatchObject({ title: 'First', builtIn: false });
  app.clock.advanceTime(60_000);
  expect(app.scripts.updateScript(first.id, { title: ' Edited ', body: 'One.' })).toBe(true);
  const expected = [second, { ...first, title: 'Edited', updatedAt: '2027-01-04T12:01:00.000Z' }];
  expect(app.scripts.scripts).toEqual(expected);
  expect(launchApp(app.disk).scripts.scripts).toEqual(expected);
});

test('a deleted script is under no key, and cannot be updated', () => {
  const app = launchApp();
  app.scripts.createScript({ title: 'Title', body: PRIVATE_TEXT });
  const [script] = app.scripts.scripts;
  expect(app.scripts.deleteScript(script.id)).toBe(true);
  expect(app.scripts.updateScript(script.id, script)).toBe(false);
  expect(app.scripts.scripts).toEqual([]);
  expect(app.disk.getStoredText()).not.toContain(PRIVATE_TEXT);
});

test.each([
  ['4,000 emoji', '🧘🏽‍♀️'.repeat(4000)],
  ['right-to-left text', '\u200Fنفس عميق'],
  ['markup and inner whitespace', '<b>"a"</b> \\n\r\n\r\n\t  b'],
  ['a NUL, a lone surrogate and a combining mark', 'a\u0000b\uD83De\u0301'],
])('a body with %s is only trimmed', (_description, body) => {
  const app = launchApp();
  expect(app.scripts.createScript({ title: 'Title', body: ` \n${body}\n ` })).toBe(true);
  expect(launchApp(app.disk).scripts.scripts[0].body).toBe(body);
});

test.each([
  { title: ' ', body: PRIVATE_TEXT },
  { title: PRIVATE_TEXT.padEnd(81, '.'), body: 'Body' },
  { title: 'Title', body: PRIVATE_TEXT.padEnd(4001, '.') },
])('invalid draft %# is refused rather than cut, and its text is not logged', (draft) => {
  const app = launchApp();
  expect(app.scripts.createScript(draft)).toBe(false);
  expect(app.disk.writes).toEqual([]);
  expect(warnings).toEqual([expect.not.stringContaining(PRIVATE_TEXT)]);
});
