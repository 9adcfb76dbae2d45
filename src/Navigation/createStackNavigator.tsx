import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  usePreventRemoveContext,
  type EventArg,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useServices, type StackViewProps } from '../context/ServicesContext';

type StackState = StackNavigationState<ParamListBase>;

interface StackNavigatorProps {
  initialRouteName: string;
  children: ReactNode;
}

interface StackRoutesProps {
  routes: { key: string; content: ReactNode }[];
  onDismiss: StackViewProps['onDismiss'];
}

/** Rendered inside NavigationContent, which provides the routes that have unsaved edits. */
function StackRoutes({ routes, onDismiss }: StackRoutesProps): ReactElement {
  const { StackView } = useServices();
  const { preventedRoutes } = usePreventRemoveContext();
  return (
    <StackView
      routes={routes.map((route) => ({
        ...route,
        isGestureEnabled: !preventedRoutes[route.key]?.preventRemove,
      }))}
      onDismiss={onDismiss}
    />
  );
}

function StackNavigator(props: StackNavigatorProps): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    object,
    Record<string, never>
  >(StackRouter, props);

  useEffect(() => {
    const tabNavigation = navigation as unknown as {
      addListener(type: 'tabPress', listener: (event: EventArg<'tabPress'>) => void): () => void;
    };
    return tabNavigation.addListener('tabPress', () => {
      if (state.index > 0 && navigation.isFocused()) {
        navigation.dispatch({ ...StackActions.popToTop(), target: state.key });
      }
    });
  }, [navigation, state.index, state.key]);

  return (
    <NavigationContent>
      <StackRoutes
        routes={state.routes.map(({ key }) => ({ key, content: descriptors[key]?.render() }))}
        onDismiss={(key, count) =>
          navigation.dispatch({ ...StackActions.pop(count), source: key, target: state.key })
        }
      />
    </NavigationContent>
  );
}

/** A stack on React Navigation's router. A second press on its tab returns to its first screen. */
export const createStackNavigator = createNavigatorFactory(StackNavigator);
