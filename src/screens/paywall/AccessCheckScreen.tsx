import type { ReactElement } from 'react';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { FirstAidLinks } from './FirstAidLinks';

/** On a weak signal the store check lasts until its timeout, and first aid cannot wait for it. */
export function AccessCheckScreen(): ReactElement {
  return (
    <Screen>
      <LoadingIndicator />
      <FirstAidLinks />
    </Screen>
  );
}
