import {
  isInterruptingProblem,
  type TrackingProblem,
} from '@muster/domain/tracking/status';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useDevice } from '../../hooks/app/useDevice';
import { usePermission } from '../../hooks/app/usePermission';
import { useLocationConsent } from '../../hooks/tracking/useLocationConsent';
import { LocationDisclosure } from './LocationDisclosure';

interface ProblemNoticesProps {
  problems: TrackingProblem[];
}

export function ProblemNotices({ problems }: ProblemNoticesProps) {
  const { t } = useTranslation(['tracking', 'common']);
  const { permissions, system, tracker } = useDevice();
  const consent = useLocationConsent();
  const notifications = usePermission('notifications');

  const actions: Partial<Record<TrackingProblem, Action>> = {
    no_permission: {
      label: t('actions.allowLocation'),
      onPress: consent.showDisclosure,
    },
    no_background: {
      label: t('actions.allowAlways'),
      onPress: consent.showDisclosure,
    },
    approximate: {
      label: t('common:actions.openSettings'),
      onPress: () => permissions.openSettings(),
    },
    battery_restricted: {
      label: t('common:actions.openSettings'),
      onPress: () => tracker.openBatterySettings(),
    },
    no_notifications:
      notifications.status === 'blocked'
        ? {
            label: t('common:actions.openSettings'),
            onPress: notifications.openSettings,
          }
        : {
            label: t('actions.enableNotifications'),
            onPress: notifications.requestPermission,
          },
  };

  return (
    <>
      {problems.map(problem => (
        <Notice
          key={problem}
          tone={isInterruptingProblem(problem) ? 'bad' : 'waiting'}
          title={t(`problems.${problem}.title`)}
          message={
            problem === 'battery_restricted'
              ? t(`problems.battery_restricted.${system.platform}`)
              : t(`problems.${problem}.message`)
          }
          action={actions[problem]}
        />
      ))}
      <LocationDisclosure consent={consent} />
    </>
  );
}
