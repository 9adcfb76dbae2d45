import { useState, type ReactElement } from 'react';
import { DeleteBiteSheet } from '../../components/bites/DeleteBiteSheet';
import { MissingBite } from '../../components/bites/MissingBite';
import { selectBiteById } from '../../data/bites/biteSelectors';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../Navigation/routes';
import { BiteWatch } from './watch/BiteWatch';

export function BiteDetailScreen({ navigation, route }: ScreenProps<'BiteDetail'>): ReactElement {
  const { biteId } = route.params;
  const bite = useAppSelector((state) => selectBiteById(state, biteId));
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      {bite ? (
        <BiteWatch key={biteId} bite={bite} onDelete={() => setIsDeleting(true)} />
      ) : (
        <MissingBite />
      )}
      <DeleteBiteSheet
        biteId={biteId}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
        onDeleted={() => navigation.popToTop()}
      />
    </>
  );
}
