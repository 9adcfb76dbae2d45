import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceTiles, PICTURE_SIZE } from '../../../components/ChoiceTiles';
import { EngorgementIllustration } from '../../../components/illustrations/EngorgementIllustration';
import { ATTACHMENT_TIMES, type AttachmentTime } from '../../../data/bites/bite';

const ENGORGEMENT_LEVELS = {
  underOneDay: 'flat',
  oneToTwoDays: 'slightlySwollen',
  twoToThreeDays: 'swollen',
  overThreeDays: 'full',
} as const;

interface AttachmentFieldProps {
  value: AttachmentTime | null;
  onChange(value: AttachmentTime | null): void;
}

export function AttachmentField({ value, onChange }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation('bites');
  return (
    <ChoiceTiles
      label={t('editor.attachment')}
      options={ATTACHMENT_TIMES.map((attachmentTime) => ({
        value: attachmentTime,
        label: t(`attachmentTimes.${attachmentTime}`),
        picture: (
          <EngorgementIllustration level={ENGORGEMENT_LEVELS[attachmentTime]} size={PICTURE_SIZE} />
        ),
      }))}
      unknownLabel={t('editor.unknown')}
      minTileWidth={80}
      value={value}
      onChange={onChange}
    />
  );
}
