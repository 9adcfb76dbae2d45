import { useState, type ReactElement } from 'react';
import { BiteLoader } from '../../components/bites/BiteLoader';
import { DeleteBiteSheet } from '../../components/bites/DeleteBiteSheet';
import type { ScreenProps } from '../../Navigation/routes';
import { BiteWatch } from './watch/BiteWatch';

export function BiteDetailScreen({ navigation, route }: ScreenProps<'BiteDetail'>): ReactElement {
  const { biteId } = route.params;
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <BiteLoader biteId={biteId}>
        {(bite) => <BiteWatch bite={bite} onDelete={() => setIsDeleting(true)} />}
      </BiteLoader>
      <DeleteBiteSheet
        biteId={biteId}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
        onDeleted={() => navigation.popToTop()}
      />
    </>
  );
}
