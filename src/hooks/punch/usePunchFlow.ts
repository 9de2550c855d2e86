import {
  requiresLocation,
  requiresSelfie,
} from '@muster/domain/punches/requirements';
import type { PunchType } from '@muster/domain/punches/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  MAX_FIX_AGE_MS,
  MAX_SELFIE_AGE_MS,
  isExpired,
} from '../../services/punch/evidence';
import { createPunchWriter } from '../../services/punch/punch-writer';
import { useIsScreenVisible } from '../app/useIsScreenVisible';
import { useServices } from '../app/useServices';
import { useProfile } from '../auth/useProfile';
import { useLocationCheck } from './useLocationCheck';
import { useNextPunchType } from './useNextPunchType';
import { usePunchPermissions } from './usePunchPermissions';
import { usePunchSite } from './usePunchSite';
import { useSelfieCheck } from './useSelfieCheck';

interface PunchFlowOptions {
  chosenType: PunchType | undefined;
  /** Keeps the camera, the GPS and the permission prompts off. */
  isPaused: boolean;
  /** Called once, when the punch is stored durably. */
  onSaved(): void;
}

export type PunchFlow = ReturnType<typeof usePunchFlow>;

/** The checks and the confirmation of one punch, whose type is fixed on mount. */
export function usePunchFlow({
  chosenType,
  isPaused,
  onSaved,
}: PunchFlowOptions) {
  const services = useServices();
  const mode = useProfile().company.attendance_mode;
  const nextType = useNextPunchType(chosenType);
  const [type] = useState(nextType);
  const [writer] = useState(() => createPunchWriter(services, type));
  const saveMutation = useMutation({ mutationFn: writer.savePunch });

  const needsSelfie = requiresSelfie(mode);
  const needsLocation = requiresLocation(mode);
  const isEnabled = useIsScreenVisible() && !isPaused;
  const permissions = usePunchPermissions(mode, isEnabled);
  const selfieCheck = useSelfieCheck({
    isEnabled: isEnabled && needsSelfie,
    permission: permissions.camera,
    deleteSelfie: writer.deleteSelfie,
  });
  // In selfie mode the fix only shows the distance; it is not stored.
  const locationCheck = useLocationCheck({
    isEnabled,
    permission: permissions.location,
  });
  const siteMatch = usePunchSite(type, locationCheck.fix);

  const isSaving = saveMutation.isPending || saveMutation.isSuccess;
  // Another phone's punch, or the missing-punch flag, can arrive while the screen is open.
  const isObsolete = nextType !== type && !isSaving;
  const canConfirm =
    !isObsolete &&
    (!needsSelfie || selfieCheck.status === 'accepted') &&
    (!needsLocation || locationCheck.status === 'accepted');

  // Timers pause while the phone sleeps, so the ages are checked again here.
  function confirmPunch(): void {
    const selfie = needsSelfie ? selfieCheck.selfie : null;
    const fix = needsLocation ? locationCheck.fix : null;
    const { uptimeMs } = services.device.clock.takeReading();
    if (isExpired(selfie, MAX_SELFIE_AGE_MS, uptimeMs)) {
      selfieCheck.expireSelfie();
    } else if (isExpired(fix, MAX_FIX_AGE_MS, uptimeMs)) {
      locationCheck.restartWatch();
    } else {
      const siteId = fix && siteMatch?.isInside ? siteMatch.site.id : undefined;
      saveMutation.mutate({ selfie, fix, siteId }, { onSuccess: onSaved });
    }
  }

  return {
    type,
    mode,
    needsSelfie,
    needsLocation,
    selfieCheck,
    locationCheck,
    siteMatch,
    isObsolete,
    canConfirm,
    isSaving,
    hasSaveFailed: saveMutation.isError,
    confirmPunch,
    openSettings: permissions.openSettings,
  };
}
