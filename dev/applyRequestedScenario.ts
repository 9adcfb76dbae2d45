import type { DataServices } from '../src/data/services';

interface ScenarioModule {
  prepareScenario(services: DataServices): Promise<void>;
}

const scenarios = import.meta.glob<ScenarioModule>('./scenarios/*.ts');

/** Replaces the stored data with that of `?scenario=<name>`, once: a reload keeps later changes. */
export async function applyRequestedScenario(services: DataServices): Promise<void> {
  const url = new URL(location.href);
  const name = url.searchParams.get('scenario');
  if (name === null) return;

  const loadScenario = scenarios[`./scenarios/${name}.ts`];
  if (!loadScenario) {
    const names = Object.keys(scenarios).map((path) => path.replace(/^.*\/|\.ts$/g, ''));
    document.body.textContent = `Unknown scenario "${name}". Expected one of: ${names.join(', ')}.`;
    throw new Error(document.body.textContent);
  }
  localStorage.clear();
  await (await loadScenario()).prepareScenario(services);
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
}
