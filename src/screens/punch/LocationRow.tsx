import { MAX_ACCURACY_M } from '@muster/domain/punches/requirements';
import { getDistanceMeters } from '@muster/domain/sites/distance';
import type { SiteMatch } from '@muster/domain/sites/punch-sites';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import type { LocationCheck } from '../../hooks/punch/useLocationCheck';
import { LOCATION_CHECK_STATES } from './check-states';
import { CheckRow, type CheckDescription } from './CheckRow';

interface LocationRowProps {
  check: LocationCheck;
  siteMatch: SiteMatch | null;
  isRequired: boolean;
}

export function LocationRow({
  check: { status, fix },
  siteMatch,
  isRequired,
}: LocationRowProps) {
  const { t } = useTranslation('punch');
  const { formatDistance } = useFormat();
  const site = siteMatch?.site;

  function getSiteTitle(): string {
    if (!site || !fix) {
      return site?.name ?? t('location.titles.default');
    }
    const distance = formatDistance(getDistanceMeters(fix, site));
    return t('location.titles.distance', { site: site.name, distance });
  }

  function describeCheck(): CheckDescription {
    const title = getSiteTitle();
    const state = LOCATION_CHECK_STATES[status];
    const values = {
      accuracy: fix && formatDistance(Math.ceil(fix.accuracyMeters)),
      limit: formatDistance(MAX_ACCURACY_M),
    };
    if (!isRequired) {
      return { state: 'idle', title, caption: t('location.captions.optional') };
    }
    if (status === 'searching') {
      return { state, title, caption: t('location.captions.searching') };
    }
    if (status !== 'accepted') {
      return {
        state,
        title: t(`location.titles.${status}`),
        caption: t(`location.captions.${status}`, values),
      };
    }
    if (!site || !fix) {
      return { state, title, caption: t('location.captions.noSite', values) };
    }
    return siteMatch.isInside
      ? { state, title, caption: t('location.captions.inside', values) }
      : { state: 'warning', title, caption: t('location.captions.outside') };
  }

  return <CheckRow icon={MapPin} {...describeCheck()} />;
}
