import type { ReactElement, ReactNode } from 'react';
import { createStackNavigator } from './createStackNavigator';
import { PremiumGate } from './PremiumGate';
import type { TabRootName } from './routes';
import { biteScreens } from './screenTables/biteScreens';
import { careScreens } from './screenTables/careScreens';
import { guideScreens } from './screenTables/guideScreens';
import { identifyScreens } from './screenTables/identifyScreens';
import { mapScreens } from './screenTables/mapScreens';
import { settingsScreens } from './screenTables/settingsScreens';

const Stack = createStackNavigator();

export const screens = {
  ...biteScreens,
  ...careScreens,
  ...guideScreens,
  ...identifyScreens,
  ...mapScreens,
  ...settingsScreens,
};

function renderPremiumLayout({ children }: { children: ReactNode }): ReactElement {
  return <PremiumGate>{children}</PremiumGate>;
}

export function TabStack({ rootName }: { rootName: TabRootName }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={rootName}>
      {Object.entries(screens).map(([name, { component, access }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          layout={access === 'premium' ? renderPremiumLayout : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
