import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CameraUnavailable,
  type UnavailableReason,
} from '../../components/identify/CameraUnavailable';
import { LiveCamera } from '../../components/identify/LiveCamera';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import type { CameraProblem } from '../../context/cameraView';
import { useAnalyser } from '../../hooks/identify/useAnalyser';
import { useModel } from '../../hooks/identify/useModel';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../Navigation/routes';

export function IdentifyScreen({ navigation }: ScreenProps<'Identify'>): ReactElement {
  const { t } = useTranslation(['identify', 'common']);
  const permission = usePermission('camera');
  const { model, reloadModel } = useModel();
  const [cameraProblem, setCameraProblem] = useState<CameraProblem>();
  // Unlike `navigate`, `push` does not pull back a user who changed tab during the analysis.
  const analyser = useAnalyser(model, (result) => navigation.push('IdentificationResult', result));

  function getUnavailableReason(): UnavailableReason | undefined {
    if (model.status === 'failed') return 'modelFailed';
    if (permission.status === 'requestable') return 'permissionRequestable';
    if (permission.status === 'denied') return 'permissionDenied';
    return cameraProblem;
  }

  const remedies = {
    permissionRequestable: {
      label: t('actions.allowCamera'),
      onPress: permission.requestPermission,
    },
    permissionDenied: { label: t('common:actions.openSettings'), onPress: permission.openSettings },
    modelFailed: { label: t('common:actions.retry'), onPress: reloadModel },
    cameraFailed: { label: t('common:actions.retry'), onPress: () => setCameraProblem(undefined) },
    noCamera: undefined,
  };
  const sharedProps = {
    analyser,
    isModelLoading: model.status === 'loading',
    onCompare: () => navigation.navigate('TickKey'),
  };

  if (!permission.status) return <LoadingIndicator />;
  const reason = getUnavailableReason();
  if (reason)
    return <CameraUnavailable reason={reason} remedy={remedies[reason]} {...sharedProps} />;
  return <LiveCamera onUnavailable={setCameraProblem} {...sharedProps} />;
}
