import type { ReactElement } from 'react';
import {
  RemovalIllustration,
  type RemovalScene,
} from '../../components/illustrations/RemovalIllustration';
import { ListGroup } from '../../components/ListGroup';
import { PictureRow } from '../../components/PictureRow';
import { Text } from '../../components/Text';
import type { RemovalGuide } from '../../data/content/contentPack';
import type { AvoidId } from '../../data/content/removal';

const SCENES: Record<AvoidId, RemovalScene> = {
  tweezers: 'noTweezers',
  burning: 'burn',
  smothering: 'oil',
  squeezing: 'squeeze',
};

export function AvoidList({ avoid }: Pick<RemovalGuide, 'avoid'>): ReactElement {
  return (
    <ListGroup>
      {avoid.map(({ id, text }) => (
        <PictureRow key={id} picture={<RemovalIllustration step={SCENES[id]} width={104} />}>
          <Text>{text}</Text>
        </PictureRow>
      ))}
    </ListGroup>
  );
}
