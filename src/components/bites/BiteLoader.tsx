import { Fragment, type ReactElement } from 'react';
import type { Bite } from '../../data/bites/bite';
import { selectBiteById } from '../../data/bites/biteSelectors';
import { useAppSelector } from '../../hooks/useStore';
import { MissingBite } from '../bites/MissingBite';

interface BiteLoaderProps {
  biteId: string;
  children(bite: Bite): ReactElement;
}

/** Renders a bite's screen while the bite exists. Another `biteId` resets the screen's state. */
export function BiteLoader({ biteId, children }: BiteLoaderProps): ReactElement {
  const bite = useAppSelector((state) => selectBiteById(state, biteId));
  return bite ? <Fragment key={biteId}>{children(bite)}</Fragment> : <MissingBite />;
}
