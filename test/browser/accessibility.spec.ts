import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SCENARIOS } from '../../dev/capture/scenarios';
import { test } from '../../dev/scripts/previewTest';

const ANIMATION_SETTLE_MS = 350;

async function listViolations(page: Page) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(`${scenarioName} has no serious or critical axe violation`, async ({ preview }) => {
        const violations: string[] = [];

        await runScenario(preview, async (stateName) => {
          violations.push(
            ...(await listViolations(preview.page)).map(
              (violation) => `${stateName}: ${violation}`,
            ),
          );
        });

        expect(violations).toEqual([]);
      });
    }
  });
}
