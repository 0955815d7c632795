import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { runTour, screenTours } from './support/screenTours';

test.use({ viewport: { width: 390, height: 844 } });

for (const [tourName, tour] of Object.entries(screenTours)) {
  test(`axe finds nothing serious on the ${tourName} screens`, async ({ page }) => {
    test.slow();
    await runTour(page, tour, async name => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false, resultTypes: ['violations'] })
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
      expect.soft(seriousViolations, name).toEqual([]);
    });
  });
}
