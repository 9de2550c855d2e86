import { getTrackingState } from '@muster/domain/tracking/status';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../auth/useProfile';
import { useArrivalReminderState } from './useArrivalReminderState';
import { useTrackingStatus } from './useTrackingStatus';

/** The texts of the settings row that opens `TrackingStatus`. */
export function useTrackingSummary(): { label: string; value?: string } {
  const { t } = useTranslation('tracking');
  const { is_field: isField } = useProfile();
  const status = useTrackingStatus();
  const arrivalState = useArrivalReminderState();

  if (isField) {
    return {
      label: t('title'),
      value: status ? t(`shortStates.${getTrackingState(status)}`) : undefined,
    };
  }
  return {
    label: t('arrival.title'),
    value:
      arrivalState && t(`shortStates.${arrivalState === 'on' ? 'on' : 'off'}`),
  };
}
