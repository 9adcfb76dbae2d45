import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CameraProblem } from '../../context/cameraView';
import type { Analyser } from '../../hooks/identify/useAnalyser';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import {
  EmptyStateIllustration,
  type EmptyStateScene,
} from '../illustrations/EmptyStateIllustration';
import { Notice } from '../Notice';
import { Screen } from '../Screen';

export type UnavailableReason =
  'permissionRequestable' | 'permissionDenied' | 'modelFailed' | CameraProblem;

const SCENES: Record<UnavailableReason, EmptyStateScene> = {
  permissionRequestable: 'camera',
  permissionDenied: 'camera',
  noCamera: 'photos',
  cameraFailed: 'failure',
  modelFailed: 'failure',
};

interface CameraUnavailableProps {
  reason: UnavailableReason;
  /** The action that brings the live view back, if there is one. */
  remedy?: { label: string; onPress(): void };
  analyser: Analyser;
  isModelLoading: boolean;
  onCompare(): void;
}

/** Explains why there is no live view, and offers the ways that need none. */
export function CameraUnavailable({
  reason,
  remedy,
  analyser,
  isModelLoading,
  onCompare,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation('identify');
  const { problem, isAnalysing } = analyser;
  return (
    <Screen>
      <EmptyState
        illustration={<EmptyStateIllustration scene={SCENES[reason]} width={problem ? 160 : 260} />}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
      >
        {problem && (
          <Notice
            isAlert
            tone="warning"
            title={t(`problems.${problem}.title`)}
            message={t(`problems.${problem}.message`)}
          />
        )}
        {remedy && <Button label={remedy.label} onPress={remedy.onPress} />}
        {reason !== 'modelFailed' && (
          <Button
            variant={remedy ? 'tonal' : 'filled'}
            icon="image-outline"
            label={isAnalysing ? t('status.analysing.title') : t('actions.choosePhoto')}
            isLoading={isModelLoading || isAnalysing}
            onPress={analyser.analyseLibraryPhoto}
          />
        )}
        <Button
          variant="plain"
          label={t('actions.compare')}
          isDisabled={isAnalysing}
          onPress={onCompare}
        />
      </EmptyState>
    </Screen>
  );
}
