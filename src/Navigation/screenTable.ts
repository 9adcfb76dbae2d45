import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from './routes';

export interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** A premium screen shows the paywall in its place to a user who is not entitled. */
  access: 'free' | 'premium';
}

export type ScreenTable<Routes> = { [Name in keyof Routes & RouteName]?: ScreenDefinition<Name> };
