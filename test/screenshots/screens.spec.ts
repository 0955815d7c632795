import { test } from '../e2e/support/app';
import { runTour, screenTours } from '../e2e/support/screenTours';
import { tourWithKeyboard } from './keyboardTour';

const VIEWPORTS = {
  820: { width: 820, height: 1100 },
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
};
const LAYOUT_DELAY_MS = 300;

test.use({ viewport: VIEWPORTS[390] });

for (const [tourName, tour] of Object.entries({ ...screenTours, keyboard: tourWithKeyboard })) {
  test(`writes the ${tourName} screens to out/screenshots`, async ({ page }) => {
    test.slow();
    await runTour(page, tour, async name => {
      for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({ path: `out/screenshots/${sizeName}-${colorScheme}/${name}.png` });
        }
      }
      await page.setViewportSize(VIEWPORTS[390]);
    });
  });
}
