import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAllBites } from '../../data/bites/biteSelectors';
import type { IdentifiedTick } from '../../data/bites/bitesSlice';
import { stageIdentifiedTick } from '../../data/bites/biteThunks';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { Button, type ButtonProps } from '../Button';
import { AttachSheet } from './AttachSheet';

/** The sheet lists the newest bites only, because it is not virtualized. */
const MAXIMUM_LISTED_BITE_COUNT = 50;

export interface AttachHandlers {
  onStaged(stagedTickId: string): void;
  onAttached(biteId: string): void;
}

interface AttachButtonProps extends AttachHandlers, Pick<ButtonProps, 'variant'> {
  tick: IdentifiedTick;
}

/** Asks which bite the tick belongs to. With an empty log it goes straight to a new bite. */
export function AttachButton({
  tick,
  variant,
  onStaged,
  onAttached,
}: AttachButtonProps): ReactElement {
  const { t } = useTranslation('identify');
  const dispatch = useAppDispatch();
  const bites = useAppSelector(selectAllBites);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function logNewBite(): void {
    setIsSheetVisible(false);
    onStaged(dispatch(stageIdentifiedTick(tick)));
  }

  function handleAttached(biteId: string): void {
    setIsSheetVisible(false);
    onAttached(biteId);
  }

  return (
    <>
      <Button
        variant={variant}
        label={t('actions.attach')}
        onPress={bites.length > 0 ? () => setIsSheetVisible(true) : logNewBite}
      />
      <AttachSheet
        isVisible={isSheetVisible}
        tick={tick}
        bites={bites.slice(0, MAXIMUM_LISTED_BITE_COUNT)}
        onClose={() => setIsSheetVisible(false)}
        onLogNewBite={logNewBite}
        onAttached={handleAttached}
      />
    </>
  );
}
