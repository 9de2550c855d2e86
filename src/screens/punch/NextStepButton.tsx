import Camera from 'lucide-react-native/icons/camera';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import type { PunchFlow } from '../../hooks/punch/usePunchFlow';

type Step = ComponentProps<typeof Button>;

interface NextStepButtonProps {
  flow: PunchFlow;
}

/** The one action that brings the punch closer, and finally confirms it. */
export function NextStepButton({ flow }: NextStepButtonProps) {
  const { t } = useTranslation(['punch', 'common']);
  const { selfieCheck, locationCheck } = flow;
  const retryLabel = t('common:actions.retry');
  const settingsStep = {
    label: t('common:actions.openSettings'),
    onPress: flow.openSettings,
  };
  const confirmStep = {
    label: t(`actions.confirm.${flow.type}`),
    isBusy: flow.isSaving,
    isDisabled: !flow.canConfirm,
    onPress: flow.confirmPunch,
  };

  function getLocationStep(): Step | null {
    switch (locationCheck.status) {
      case 'permission_denied':
      case 'approximate':
        return settingsStep;
      case 'services_disabled':
      case 'unavailable':
        return { label: retryLabel, onPress: locationCheck.restartWatch };
      default:
        return null;
    }
  }

  function getSelfieStep(): Step | null {
    switch (selfieCheck.status) {
      case 'accepted':
        return null;
      case 'denied':
        return settingsStep;
      case 'camera_error':
        return { label: retryLabel, onPress: selfieCheck.restartCamera };
      case 'no_face':
      case 'multiple_faces':
        return {
          icon: RotateCcw,
          label: t('actions.retake'),
          onPress: selfieCheck.discardSelfie,
        };
      default:
        return {
          icon: Camera,
          label: t('actions.takeSelfie'),
          isBusy: selfieCheck.status === 'capturing',
          isDisabled: selfieCheck.status === 'starting',
          onPress: selfieCheck.takeSelfie,
        };
    }
  }

  if (flow.isSaving || flow.isObsolete) {
    return <Button {...confirmStep} />;
  }
  // Location comes first, because a visit to the settings expires the selfie.
  const locationStep = flow.needsLocation ? getLocationStep() : null;
  const selfieStep = flow.needsSelfie ? getSelfieStep() : null;
  return <Button {...(locationStep ?? selfieStep ?? confirmStep)} />;
}
