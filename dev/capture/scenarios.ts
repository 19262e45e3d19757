import * as assessmentScenarios from './assessmentScenarios';
import * as dataScenarios from './dataScenarios';
import * as reviewScenarios from './reviewScenarios';
import type { Scenario } from './scenarioSteps';

/** Every screen in each of its states, for the screenshots and the accessibility test. */
export const SCENARIOS: Record<string, Scenario> = {
  ...assessmentScenarios,
  ...reviewScenarios,
  ...dataScenarios,
};
