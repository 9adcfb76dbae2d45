import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { PhotoSource } from '../../data/photos/photoServices';
import { pickPhoto, type PickResult } from '../../data/photos/pickPhoto';
import type { UnsavedPhoto } from '../../data/photos/unsavedPhoto';
import { spacing } from '../../data/theme/layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnResume } from '../../hooks/useOnResume';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { BitePhoto } from './BitePhoto';

interface PhotoFieldProps {
  /** A stored photo's file name, a photo that is still in memory, or null. */
  photo: string | UnsavedPhoto | null;
  onChange(photo: UnsavedPhoto | null): void;
}

/** Takes, chooses or removes a photo. It writes no file, so cancelling a form needs no cleanup. */
export function PhotoField({ photo, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['bites', 'common']);
  const services = useServices();
  const [status, setStatus] = useState<PickResult['status']>();
  const pick = useAsyncAction(async (source: PhotoSource) => {
    const result = await pickPhoto(services, source);
    setStatus(result.status);
    if (result.status === 'picked') onChange(result.photo);
  });
  useOnResume(async () => {
    if (status !== 'denied') return;
    if ((await services.permissions.checkPermission('camera')) === 'granted') setStatus(undefined);
  });

  if (photo) {
    return (
      <View>
        <BitePhoto photo={photo} />
        <IconButton
          icon="close"
          color="text"
          background="surface"
          label={t('photo.remove')}
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      </View>
    );
  }
  return (
    <View style={styles.field}>
      <ButtonRow>
        <Button
          variant="tonal"
          isCompact
          icon="camera-outline"
          label={t('photo.take')}
          onPress={() => pick.run('camera')}
        />
        <Button
          variant="tonal"
          isCompact
          icon="image-outline"
          label={t('photo.choose')}
          onPress={() => pick.run('library')}
        />
      </ButtonRow>
      {status === 'denied' && (
        <Notice isAlert tone="warning" icon="camera-off-outline" message={t('photo.denied')}>
          <Button
            variant="surface"
            isCompact
            label={t('common:actions.openSettings')}
            onPress={() => services.permissions.openSettings()}
          />
        </Notice>
      )}
      {status === 'failed' && <Notice isAlert tone="warning" message={t('photo.failed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
