import type { Profile } from '@muster/domain/employees/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useFormat } from '../../hooks/format/useFormat';
import { useSiteSources } from '../../hooks/home/useSiteSources';
import { scaleSize } from '../../themes/scale';
import { DetailRow } from './DetailRow';

interface PersonalDetailsProps {
  profile: Profile;
}

export function PersonalDetails({ profile }: PersonalDetailsProps) {
  const { t } = useTranslation(['profile', 'onboarding']);
  const { formatDateRange, formatShortDate } = useFormat();
  const otherSiteNames = useSiteSources()
    .sites.filter(site => profile.other_site_ids.includes(site.id))
    .map(site => site.name)
    .sort();

  return (
    <>
      <SectionHeader title={t('onboarding:personal.title')} />
      <Card>
        <DetailRow field="full_name" value={profile.full_name} />
        <DetailRow
          field="date_of_birth"
          value={
            profile.date_of_birth && formatShortDate(profile.date_of_birth)
          }
        />
        <DetailRow field="phone" value={profile.phone} />
        <DetailRow field="address" value={profile.address} />
      </Card>

      <SectionHeader title={t('details.work')} />
      <Card>
        <DetailRow field="company" value={profile.company.name} />
        <DetailRow field="code" value={profile.code} />
        <DetailRow field="email" value={profile.email} />
        <DetailRow field="site" value={profile.site?.name} />
        {otherSiteNames.length > 0 && (
          <DetailRow field="other_sites" value={otherSiteNames.join(', ')} />
        )}
        <DetailRow
          field="joined_on"
          value={formatShortDate(profile.joined_on)}
        />
        {profile.left_on && (
          <DetailRow field="left_on" value={formatShortDate(profile.left_on)} />
        )}
        {profile.earlier_periods.map(({ joined_on, left_on }) => (
          <DetailRow
            key={joined_on}
            field="earlier_period"
            value={formatDateRange(joined_on, left_on)}
          />
        ))}
      </Card>

      <SectionHeader title={t('onboarding:bank.title')} />
      <Card>
        <DetailRow field="bank_account" value={profile.bank_account} />
        <DetailRow field="bank_code" value={profile.bank_code} />
      </Card>

      {profile.id_doc_path !== null && (
        <>
          <SectionHeader title={t('onboarding:identity.title')} />
          <Thumbnail
            path={profile.id_doc_path}
            mime="image/jpeg"
            label={t('onboarding:identity.title')}
            size={scaleSize(96)}
          />
        </>
      )}
    </>
  );
}
