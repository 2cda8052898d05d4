import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { accountScenarios } from './accounts';
import { assistantScenarios } from './assistant';
import { dashboardScenarios } from './dashboards';
import { linkScenarios } from './links';
import { loadStateScenarios } from './loadStates';
import { notificationScenarios } from './notifications';
import { programmeScenarios } from './programme';
import { startScenarios } from './start';
import { toolkitScenarios } from './toolkit';

const OUTPUT_DIRECTORY = '.tmp/screenshots';
const SETTLE_TIME_MS = 600;
const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 430, height: 932 },
];

const SCENARIOS = [
  ...startScenarios,
  ...linkScenarios,
  ...dashboardScenarios,
  ...assistantScenarios,
  ...programmeScenarios,
  ...toolkitScenarios,
  ...accountScenarios,
  ...notificationScenarios,
  ...loadStateScenarios,
];

const listViolations = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These concern the keyboard focus order of a web page, which a phone does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
};

for (const scenario of SCENARIOS) {
  test(scenario.name, async ({ app, page }) => {
    if (scenario.persona) {
      await scenario.open(app, await app.signInAs(scenario.persona, scenario.setupSql));
    } else {
      await app.launch();
      await scenario.open(app);
    }

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(SETTLE_TIME_MS);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${scenario.name}.${colorScheme}.${viewport.width}.png`,
        });
      }
      expect.soft(await listViolations(page)).toEqual([]);
    }
  });
}
