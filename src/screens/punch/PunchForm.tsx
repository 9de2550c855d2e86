import type { PunchType } from '@muster/domain/punches/schemas';
import { toLocalTime } from '@muster/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useNow } from '../../hooks/app/useNow';
import { useTimeZone } from '../../hooks/app/useTimeZone';
import { useToast } from '../../hooks/feedback/useToast';
import { useCurrentDay } from '../../hooks/home/useCurrentDay';
import { useLateOutPrompt } from '../../hooks/punch/useLateOutPrompt';
import { usePunchFlow } from '../../hooks/punch/usePunchFlow';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import type { ScreenProps } from '../../types/navigation';
import { findBlockingCheck, type CheckName } from './check-states';
import { ChecksCard } from './ChecksCard';
import { LateOutDialog } from './LateOutDialog';
import { PunchClock } from './PunchClock';
import { PunchFooter } from './PunchFooter';
import { SelfiePreview } from './SelfiePreview';
import { SiteDiagram } from './SiteDiagram';

interface PunchFormProps extends Pick<ScreenProps<'Punch'>, 'navigation'> {
  /** The employee's answer, when the phone had to ask which punch this is. */
  chosenType: PunchType | undefined;
  onStartShift(): void;
}

export function PunchForm({
  navigation,
  chosenType,
  onStartShift,
}: PunchFormProps) {
  const { t } = useTranslation(['punch', 'navigation']);
  const styles = useStyles();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  const nowMs = useNow();
  const { date } = useCurrentDay().summary;
  const { prompt, dismissPrompt } = useLateOutPrompt({
    isAnswered: chosenType === 'in',
  });
  const flow = usePunchFlow({
    chosenType,
    isPaused: prompt !== null,
    onSaved: returnToHome,
  });
  const checkNames: CheckName[] = flow.needsSelfie
    ? ['selfie', 'location']
    : ['location'];

  function returnToHome(): void {
    showToast(t(isOnline ? `saved.${flow.type}` : 'saved.offline'));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  function openRegularizeForm(proposedAtMs?: number): void {
    navigation.replace('Regularize', {
      date: prompt?.date ?? date,
      punchType: flow.type,
      time: proposedAtMs ? toLocalTime(proposedAtMs, timeZone) : undefined,
    });
  }

  return (
    <ScrollScreen
      title={t(`navigation:punchAction.${flow.type}`)}
      contentStyle={styles.content}
      footer={
        <PunchFooter
          flow={flow}
          onRegularize={() => openRegularizeForm(nowMs)}
        />
      }
    >
      <View
        style={[
          styles.preview,
          flow.selfieCheck.viewfinderProps && styles.viewfinder,
        ]}
      >
        {flow.needsSelfie ? (
          <SelfiePreview check={flow.selfieCheck} />
        ) : (
          <SiteDiagram check={flow.locationCheck} siteMatch={flow.siteMatch} />
        )}
      </View>
      <PunchClock mode={flow.mode} />
      <ChecksCard
        flow={flow}
        checkNames={checkNames.filter(name => name !== findBlockingCheck(flow))}
      />
      {prompt && (
        <LateOutDialog
          prompt={prompt}
          onStartShift={onStartShift}
          onPunchNow={dismissPrompt}
          onRegularize={openRegularizeForm}
          onCancel={() => navigation.goBack()}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingTop: 0 },
  preview: {
    flexGrow: 1,
    minHeight: scaleSize(170),
    maxHeight: scaleSize(420),
    marginHorizontal: -spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  // A shorter viewfinder would crop the face.
  viewfinder: { minHeight: scaleSize(250) },
}));
