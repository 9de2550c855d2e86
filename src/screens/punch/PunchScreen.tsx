import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import type { ScreenProps } from '../../types/navigation';
import { ApprovalNotice } from '../home/ApprovalNotice';
import { PunchForm } from './PunchForm';

export function PunchScreen({ navigation }: ScreenProps<'Punch'>) {
  const { t } = useTranslation('navigation');
  const isApproved = useIsApproved();
  const [startsShift, setStartsShift] = useState(false);
  return isApproved ? (
    <PunchForm
      // A punch's type is fixed when its form mounts.
      key={String(startsShift)}
      navigation={navigation}
      startsShift={startsShift}
      onStartShift={() => setStartsShift(true)}
    />
  ) : (
    <ScrollScreen title={t('punchAction.in')}>
      <ApprovalNotice />
    </ScrollScreen>
  );
}
