import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { FormError } from '../../components/feedback/FormError';
import { Notice } from '../../components/feedback/Notice';
import type { PunchFlow } from '../../hooks/punch/usePunchFlow';
import { findBlockingCheck } from './check-states';
import { ChecksCard } from './ChecksCard';
import { NextStepButton } from './NextStepButton';

interface PunchFooterProps {
  flow: PunchFlow;
  onRegularize(): void;
}

/**
 * Pins whatever blocks the punch, since the camera can fill a small screen. The
 * button is last, so that a message appearing above it never moves it.
 */
export function PunchFooter({ flow, onRegularize }: PunchFooterProps) {
  const { t } = useTranslation('punch');
  const blockingCheck = findBlockingCheck(flow);
  const isBlocked = flow.hasSaveFailed || blockingCheck !== null;

  return (
    <>
      {blockingCheck && <ChecksCard flow={flow} checkNames={[blockingCheck]} />}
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
