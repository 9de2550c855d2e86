import type { Advance } from '@muster/domain/advances/schemas';
import { listAdvanceSteps } from '@muster/domain/advances/status';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../components/cards/Timeline';
import { useFormat } from '../../hooks/format/useFormat';

interface AdvanceTimelineProps {
  advance: Advance;
}

export function AdvanceTimeline({ advance }: AdvanceTimelineProps) {
  const { t } = useTranslation('advances');
  const { formatDateTime } = useFormat();

  const steps = listAdvanceSteps(advance).map(
    ({ status, reachedAt }): TimelineStep => {
      const title =
        status === 'pending' ? t('requested') : t(`status.${status}`);
      const tone = status === 'rejected' ? 'bad' : 'good';
      return reachedAt
        ? { title, tone, caption: formatDateTime(reachedAt) }
        : { title };
    },
  );

  return <Timeline steps={steps} />;
}
