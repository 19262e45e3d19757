import path from 'node:path';

import { test } from '../scripts/previewTest';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const ANIMATION_SETTLE_MS = 400;

for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ preview }, { project }) => {
    let stateCount = 0;
    await runScenario(preview, async (stateName) => {
      stateCount += 1;
      const fileName = `${scenarioName}-${String(stateCount).padStart(2, '0')}-${stateName}.png`;
      await preview.page.waitForTimeout(ANIMATION_SETTLE_MS);
      await preview.page
        .locator('[data-testid=chartFrame]:empty:visible')
        .first()
        .waitFor({ state: 'detached' });
      await preview.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
    });
  });
}
