import { runDataUpdate, runFirstLaunch, runStartupFailure } from './gameData.js';
import { runEmptyHistory, runSeededHistory } from './history.js';
import { runManualMatch, runMatchFaults, runScannedMatch } from './match.js';

/**
 * Together the scenarios reach every screen and state. Each is `(app, visitState)`, and calls
 * `visitState(stateName, expectedText)` in each state for the layout test or for a screenshot.
 */
export const SCENARIOS = {
  'first launch': runFirstLaunch,
  'data update': runDataUpdate,
  'startup failure': runStartupFailure,
  'scanned match': runScannedMatch,
  'manual match': runManualMatch,
  'match faults': runMatchFaults,
  'empty history': runEmptyHistory,
  'seeded history': runSeededHistory,
};
