import { Fragment, type ReactElement } from 'react';
import type { Bite } from '../../data/bites/bite';
import { selectBiteById } from '../../data/bites/biteSelectors';
import { useDeferredWhileCovered } from '../../hooks/useDeferredWhileCovered';
import { useAppSelector } from '../../hooks/useStore';
import { MissingBite } from './MissingBite';

interface BiteLoaderProps {
  biteId: string;
  children(bite: Bite): ReactElement;
}

/** Renders a bite's screen while the bite exists. Another `biteId` resets the screen's state. */
export function BiteLoader({ biteId, children }: BiteLoaderProps): ReactElement {
  const bite = useDeferredWhileCovered(useAppSelector((state) => selectBiteById(state, biteId)));
  return bite ? <Fragment key={bite.id}>{children(bite)}</Fragment> : <MissingBite />;
}
