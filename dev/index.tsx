import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/App';
import { deviceDatabaseFile } from '@/services/storage/deviceDatabaseFile';

import { createFakeServices, type FakeServices } from './createFakeServices';
import { lockClippedViews } from './lockClippedViews';
import { PhoneFrame } from './PhoneFrame';
import { seedScenario } from './seedScenario';
import { takeUrlScenario } from './takeUrlScenario';

declare global {
  interface Window {
    /** For changing a fake's mode from the console or from a browser test. */
    fakes: FakeServices;
  }
}

const MAX_PHONE_WIDTH = 600;

/** Without a scenario, the data of the previous visit stays, as on a phone. */
async function prepareServices(): Promise<FakeServices> {
  const scenario = takeUrlScenario();
  const language = scenario.language ?? (navigator.language.startsWith('ja') ? 'ja' : 'en');
  window.fakes = createFakeServices({ ...scenario, language }, deviceDatabaseFile, localStorage);
  if (Object.keys(scenario).length > 0) await seedScenario(window.fakes, scenario);
  return window.fakes;
}

function ScenarioApp({ services }: { services: Promise<FakeServices> }) {
  return <App services={use(services)} />;
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  lockClippedViews();
  const services = prepareServices();
  registerRootComponent(() => (
    <Suspense>
      <ScenarioApp services={services} />
    </Suspense>
  ));
}
