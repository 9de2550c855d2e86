import {
  punchTypeSchema,
  type PunchType,
} from '@muster/domain/punches/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useStoredAttendance } from '../../hooks/home/useStoredAttendance';
import type { ScreenProps } from '../../types/navigation';
import { ApprovalNotice } from '../home/ApprovalNotice';
import { UnknownStateNotice } from '../home/UnknownStateNotice';
import { PunchForm } from './PunchForm';

export function PunchScreen({ navigation }: ScreenProps<'Punch'>) {
  const { t } = useTranslation('navigation');
  const isApproved = useIsApproved();
  const isStateKnown = useStoredAttendance() !== undefined;
  const [chosenType, setChosenType] = useState<PunchType>();

  if (!isApproved) {
    return (
      <ScrollScreen title={t('punchAction.in')}>
        <ApprovalNotice />
      </ScrollScreen>
    );
  }
  return isStateKnown || chosenType ? (
    <PunchForm
      // A punch's type is fixed when its form mounts.
      key={chosenType}
      navigation={navigation}
      chosenType={chosenType}
      onStartShift={() => setChosenType('in')}
    />
  ) : (
    <ScrollScreen
      title={t('punchAction.unknown')}
      footer={punchTypeSchema.options.map(type => (
        <Button
          key={type}
          variant="secondary"
          label={t(`punchAction.${type}`)}
          onPress={() => setChosenType(type)}
        />
      ))}
    >
      <UnknownStateNotice />
    </ScrollScreen>
  );
}
