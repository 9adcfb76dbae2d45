import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { GENERA } from '../../data/sightings/contract/genera';

const GENUS_PATTERN = new RegExp(`(${GENERA.join('|')})`);

/** Shows where a disease occurs, with the Latin genus names in italics. */
export function Occurrence({ text }: { text: string }): ReactElement {
  return (
    <Text color="textSecondary">
      {text.split(GENUS_PATTERN).map((part, index) => (
        <Text key={index} color="textSecondary" isItalic={GENUS_PATTERN.test(part)}>
          {part}
        </Text>
      ))}
    </Text>
  );
}
