import { test } from './support/app';
import { applyLayout, LAYOUTS, SCREEN_FLOWS, THEMES } from './support/screenStates';

const OUTPUT_DIRECTORY = 'build/screenshots';

/** Runs in the page. Returns true if any visible content is long enough to scroll. */
function scrollContent(fraction: number) {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true }) &&
      element.scrollHeight > element.clientHeight + 40 &&
      getComputedStyle(element).overflowY === 'auto'
  );
  scrollers.forEach((element) => (element.scrollTop = fraction * element.scrollHeight));
  return scrollers.length > 0;
}

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`captures ${flowName}`, async ({ app, page }) => {
    await runFlow(app, async (stateName) => {
      for (const layout of LAYOUTS) {
        const isReference = layout === LAYOUTS[0];
        for (const theme of isReference ? THEMES : THEMES.slice(0, 1)) {
          const pathPrefix = `${OUTPUT_DIRECTORY}/${layout.name}-${theme}/${stateName}`;
          await applyLayout(app, layout, theme);
          await page.evaluate(scrollContent, 0);
          await page.screenshot({ path: `${pathPrefix}.png` });
          if (isReference && (await page.evaluate(scrollContent, 1))) {
            await page.screenshot({ path: `${pathPrefix}-end.png` });
          }
        }
      }
      await applyLayout(app, LAYOUTS[0], THEMES[0]);
    });
  });
}
