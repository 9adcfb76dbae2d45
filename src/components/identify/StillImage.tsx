import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageProps } from 'react-native';
import { getUnsavedPhotoUri, type UnsavedPhoto } from '../../data/photos/unsavedPhoto';

interface StillImageProps extends Pick<ImageProps, 'style' | 'blurRadius'> {
  photo: UnsavedPhoto;
  isDecorative?: boolean;
}

/** Shows a still from memory. */
export function StillImage({
  photo,
  isDecorative = false,
  ...imageProps
}: StillImageProps): ReactElement {
  const { t } = useTranslation('identify');
  return (
    <Image
      source={{ uri: getUnsavedPhotoUri(photo) }}
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={isDecorative ? undefined : t('result.photo')}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
