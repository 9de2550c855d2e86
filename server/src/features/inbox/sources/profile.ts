import {
  onboardingStatusSchema,
  type OnboardingStatus,
} from '@muster/domain/employees/schemas';
import { listEmployees } from '../../employees/service';
import { buildSummary, summarizePage, type InboxSource } from '../source';

export const profileSource: InboxSource<OnboardingStatus> = {
  name: 'profile',
  tables: ['employees'],
  statuses: onboardingStatusSchema.options,
  waitingStatuses: ['pending_review'],

  async listPage(context, actor, query) {
    const page = await listEmployees(context, actor, query);
    return summarizePage(
      page,
      ({ id, email, code, onboarding_status: status }) =>
        buildSummary(
          { id, employee_id: id, status },
          null,
          `Onboarding of ${email ?? code}`,
        ),
    );
  },
};
