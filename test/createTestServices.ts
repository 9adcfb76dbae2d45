import { prepareScenario as prepareEntitled } from '../dev/scenarios/entitled';
import { createFakeBiteServices } from './fakes/createFakeBiteServices';
import { createFakeCameraViews } from './fakes/createFakeCameraViews';
import { createFakeCoreServices } from './fakes/createFakeCoreServices';
import { createFakeEntitlementServices } from './fakes/createFakeEntitlementServices';
import { createFakeIdentificationServices } from './fakes/createFakeIdentificationServices';
import { createFakeMapViews } from './fakes/createFakeMapViews';
import { createFakeSightingServices } from './fakes/createFakeSightingServices';
import { createFakeSummaryServices } from './fakes/createFakeSummaryServices';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { NativeStackView } from '../src/components/native/NativeStackView';

/** Options: `locale`, `now`, `timeZone`, and `scenario`, a function or null for a first launch. */
export async function createTestServices({ scenario = prepareEntitled, ...deviceOptions } = {}) {
  const core = createFakeCoreServices(deviceOptions);
  const services = {
    ...core,
    ...createFakeBiteServices(core),
    ...createFakeEntitlementServices(core),
    ...createFakeIdentificationServices(),
    ...createFakeSightingServices(core),
    ...createFakeSummaryServices(core),
    StackView: NativeStackView,
    DateTimePicker: FakeDateTimePicker,
    ...createFakeCameraViews(),
    ...createFakeMapViews(),
  };
  await scenario?.(services);
  return services;
}
