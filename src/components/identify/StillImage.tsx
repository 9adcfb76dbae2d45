import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageProps } from 'react-native';

interface StillImageProps extends Pick<ImageProps, 'style' | 'blurRadius' | 'resizeMode'> {
  jpegBase64: string;
  isDecorative?: boolean;
}

/** Shows a still from memory. */
export function StillImage({
  jpegBase64,
  isDecorative = false,
  ...imageProps
}: StillImageProps): ReactElement {
  const { t } = useTranslation('identify');
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${jpegBase64}` }), [jpegBase64]);
  return (
    <Image
      source={source}
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={isDecorative ? undefined : t('result.photo')}
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  );
}
