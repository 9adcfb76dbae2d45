// The entry of the browser preview. It hands App a stand-in for everything that needs a phone.
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { applyRequestedScenario } from './applyRequestedScenario';
import { createPreviewServices } from './services/createPreviewServices';

// Without it, the tabs in the background stay visible to screen readers.
enableScreens(true);

const services = createPreviewServices();
await applyRequestedScenario(services);
createRoot(document.getElementById('root')!).render(<App services={services} />);
