import pick from 'lodash/pick';
import { z } from 'zod';

import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { SWITCH_NAMES, type Switches } from '../switches';

const STORAGE_KEY = 'devSwitches';

const url = new URL(location.href);
const parameters = Object.fromEntries(url.searchParams);

// The router reads the URL when it is imported, and must not see these parameters. Removing
// `scenario` also keeps a reload from replacing the data again.
for (const name of ['scenario', ...SWITCH_NAMES]) url.searchParams.delete(name);
history.replaceState(history.state, '', url);

export const requestedScenario = z.enum(SCENARIO_NAMES).optional().parse(parameters.scenario);

/** The switches of the URL, over those saved earlier in this tab. */
export const requestedSwitches = {
  ...Object.fromEntries(new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '')),
  ...pick(parameters, SWITCH_NAMES),
};

export function saveSwitches(switches: Switches): void {
  sessionStorage.setItem(STORAGE_KEY, new URLSearchParams(switches).toString());
}
