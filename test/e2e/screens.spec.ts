import axe from 'axe-core';

import { expect, test } from './support/app';
import { findLayoutFaults } from './support/layoutAudit';
import { applyLayout, LAYOUTS, SCREEN_FLOWS, THEMES } from './support/screenStates';

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`${flowName}: every state fits each layout and passes axe`, async ({ app, page }) => {
    await page.addInitScript(axe.source);
    await runFlow(app, async (stateName) => {
      for (const layout of LAYOUTS) {
        await applyLayout(app, layout, 'dark');
        expect
          .soft(await page.evaluate(findLayoutFaults), `${stateName}, ${layout.name}`)
          .toEqual([]);
      }
      for (const theme of THEMES) {
        await applyLayout(app, LAYOUTS[0], theme);
        const { violations } = await page.evaluate<axe.AxeResults>(
          'axe.run({ resultTypes: ["violations"] })'
        );
        const descriptions = violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`)
        );
        expect.soft(descriptions, `${stateName}, ${theme}`).toEqual([]);
      }
    });
  });
}

test('the layout audit reports each kind of fault', async ({ app, page }) => {
  await app.openHome();
  await page.addStyleTag({
    content: `
      [role=tab] { min-height: 0 !important; max-height: 30px }
      h1 { max-width: 40px }
      h2 { margin: -14px -900px 0 0 !important }`,
  });
  const report = (await page.evaluate(findLayoutFaults)).join('\n');
  expect(report).toMatch(/"Home" is [\d.]+×30/);
  expect(report).toContain('"Evenswell" breaks inside a word');
  expect(report).toContain('overlaps "Day 1"');
  expect(report).toContain('"Day 1" cannot be seen in full');
});

test('the editor stays usable in the height that a keyboard leaves', async ({ app, page }) => {
  await app.openHome();
  await app.openTab('Scripts');
  await app.pressButton('New');
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  await app.updateSettings({ textSize: 'largest' });
  await page.getByLabel('Body').fill('Still here.');
  await expect(page.getByLabel('Body')).toBeInViewport();
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(findLayoutFaults)).toEqual([]);
});
