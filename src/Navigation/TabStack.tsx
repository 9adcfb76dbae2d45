import type { ReactElement, ReactNode } from 'react';
import { Deferred } from '../components/Deferred';
import { createStackNavigator } from './createStackNavigator';
import { FirstLaunchGate } from './FirstLaunchGate';
import { PremiumGate } from './PremiumGate';
import type { TabRootName } from './routes';
import { screenTable } from './screenTable';

const Stack = createStackNavigator();

function renderPremiumLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <FirstLaunchGate>
      <PremiumGate>{children}</PremiumGate>
    </FirstLaunchGate>
  );
}

export function TabStack({ rootName }: { rootName: TabRootName }): ReactElement {
  return (
    <Deferred>
      <Stack.Navigator initialRouteName={rootName}>
        {Object.entries(screenTable).map(([name, { component, access }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={access === 'premium' ? renderPremiumLayout : undefined}
          />
        ))}
      </Stack.Navigator>
    </Deferred>
  );
}
