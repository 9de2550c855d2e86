import { describeOpenItem } from '@muster/domain/employees/open-items';
import {
  employeePatchSchema,
  type OnboardingStatus,
} from '@muster/domain/employees/schemas';
import { getUnmaskedEmployee } from '../../features/employees/service';
import { reviewOnboarding } from '../../features/onboarding/review-service';
import { parseInput } from '../../core/parse-input';
import { listAllSites } from '../resolve-names';
import { formatSiteNames } from '../site-options';
import { profileSource } from '../../features/inbox/sources/profile';
import type { RecordKind } from './record-kind';

export const profileKind: RecordKind<OnboardingStatus> = {
  ...profileSource,
  decisionStatuses: ['approved', 'rejected'],

  async getDetail(session, id) {
    const employee = await getUnmaskedEmployee(
      session.context,
      session.actor,
      id,
    );
    const sites = await listAllSites(session);
    return {
      record: employee,
      fields: {
        Status: employee.onboarding_status,
        Active: employee.active,
        'E-mail': employee.email,
        Phone: employee.phone,
        'Date of birth': employee.date_of_birth,
        Address: employee.address,
        'Bank account': employee.bank_account,
        'Bank code': employee.bank_code,
        Site: sites.find(site => site.id === employee.site_id)?.name,
        'Other sites': formatSiteNames(sites, employee.other_site_ids),
        'Rostered only': employee.rostered_only,
        'Field staff': employee.is_field,
        Joined: employee.joined_on,
        Left: employee.left_on,
        'Employed before': employee.earlier_periods
          .map(period => `${period.joined_on}..${period.left_on}`)
          .join(', '),
        'Still open': employee.open_items.map(describeOpenItem).join('; '),
        Note: employee.reviewer_note,
      },
      mediaPaths: employee.id_doc_path ? [employee.id_doc_path] : [],
    };
  },

  saveDecision: ({ context, actor }, id, { status, reviewer_note }) =>
    reviewOnboarding(
      context,
      actor,
      id,
      parseInput(employeePatchSchema, {
        onboarding_status: status,
        reviewer_note,
      }),
    ),
};
