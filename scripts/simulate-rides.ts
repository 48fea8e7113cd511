import { getErrorMessage } from '@/core/errors/get-error-message';

import { checkBudget } from './ride-simulation/budget';
import {
  parseOptions,
  type SimulationOptions,
  USAGE,
} from './ride-simulation/options';
import {
  listShapedRouteIds,
  runSimulation,
} from './ride-simulation/run-simulation';
import { loadCatalog } from './support/load-catalog';

const USAGE_EXIT_CODE = 2;

function readOptions(): SimulationOptions {
  try {
    return parseOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${getErrorMessage(error)}\n${USAGE}`);
    process.exit(USAGE_EXIT_CODE);
  }
}

function formatPercent(rate: number): string {
  return `${Number((rate * 100).toFixed(3))}%`;
}

const options = readOptions();
const { catalog, source } = loadCatalog();
// Only the result goes to stdout, so that `--json` output can be piped.
console.error(
  `Using the ${source} catalog: ${listShapedRouteIds(catalog).length} routes with a shape, seed ${options.seed}`
);

const score = runSimulation(catalog, options);
if (options.isJson) console.log(JSON.stringify(score));
else console.table(score);

const { faultRate, maxFaultRate, isMet } = checkBudget(
  score,
  options.areShapesHidden
);
console.error(
  `Budget ${isMet ? 'met' : 'exceeded'}: fault rate ${formatPercent(faultRate)} must be under ${formatPercent(maxFaultRate)}, and duplicatePromptCount ${score.duplicatePromptCount} must be 0`
);
process.exitCode = isMet ? 0 : 1;
