import {
  onboardingStatusSchema,
  type OnboardingStatus,
} from '@muster/domain/employees/schemas';
import { mapPage } from '../../../core/db/pagination';
import { listEmployees } from '../../employees/service';
import { buildSummary, type InboxSource } from '../source';

export const profileSource: InboxSource<OnboardingStatus> = {
  name: 'profile',
  tables: ['employees'],
  statuses: onboardingStatusSchema.options,
  waitingStatuses: ['pending_review'],

  async listPage(context, actor, query) {
    const page = await listEmployees(context, actor, query);
    return mapPage(page, ({ id, email, code, onboarding_status: status }) =>
      buildSummary(
        { id, employee_id: id, status },
        null,
        `Onboarding of ${email ?? code}`,
      ),
    );
  },
};
