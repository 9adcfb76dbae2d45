import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../Navigation/routes';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { name, text } = route.params;
  return (
    <Screen header={<ScreenHeader title={name} />}>
      {/* One view per paragraph, because iOS does not draw a text view taller than its texture limit. */}
      {text.split('\n\n').map((paragraph, index) => (
        <Text key={index} selectable variant="callout">
          {paragraph}
        </Text>
      ))}
    </Screen>
  );
}
