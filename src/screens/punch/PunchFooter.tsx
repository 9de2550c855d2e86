import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { FormError } from '../../components/feedback/FormError';
import { Notice } from '../../components/feedback/Notice';
import type { PunchFlow } from '../../hooks/punch/usePunchFlow';
import {
  LOCATION_CHECK_STATES,
  SELFIE_CHECK_STATES,
  isBlocking,
} from './check-states';
import { NextStepButton } from './NextStepButton';

interface PunchFooterProps {
  flow: PunchFlow;
  onRegularize(): void;
}

/** The button is last, so that a message appearing above it never moves it. */
export function PunchFooter({ flow, onRegularize }: PunchFooterProps) {
  const { t } = useTranslation('punch');
  const selfieState = SELFIE_CHECK_STATES[flow.selfieCheck.status];
  const locationState = LOCATION_CHECK_STATES[flow.locationCheck.status];
  const isBlocked =
    flow.hasSaveFailed ||
    (flow.needsSelfie && isBlocking(selfieState)) ||
    (flow.needsLocation && isBlocking(locationState));

  return (
    <>
      {flow.isObsolete && (
        <Notice tone="waiting" message={t(`obsolete.${flow.type}`)} />
      )}
      {flow.hasSaveFailed && (
        <FormError message={t('saveFailed')} align="center" />
      )}
      {isBlocked && (
        <TextButton label={t('actions.regularize')} onPress={onRegularize} />
      )}
      <NextStepButton flow={flow} />
    </>
  );
}
