import { scenarioSchema, type Scenario } from './scenario';

/** Takes the scenario's parameters out of the address, so that the router sees only its own. */
export function takeUrlScenario(): Scenario {
  const url = new URL(window.location.href);
  const entries = [...url.searchParams].filter(([key]) => key in scenarioSchema.fields);
  entries.forEach(([key]) => url.searchParams.delete(key));
  window.history.replaceState(null, '', url);
  // An unescaped "+" of a time offset arrives as a space.
  return scenarioSchema.validateSync(
    Object.fromEntries(entries.map(([key, value]) => [key, value.replace(' ', '+')])),
  );
}
