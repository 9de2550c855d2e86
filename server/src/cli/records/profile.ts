import {
  employeePatchSchema,
  onboardingStatusSchema,
  type OnboardingStatus,
} from '@muster/domain/employees/schemas';
import {
  getUnmaskedEmployee,
  listEmployees,
  updateEmployee,
} from '../../features/employees/service';
import { parseInput } from '../../core/parse-input';
import { CommandError } from '../command-error';
import { listAllSites } from '../resolve-names';
import { buildSummary, summarizePage, type RecordKind } from './record-kind';

export const profileKind: RecordKind<OnboardingStatus> = {
  name: 'profile',
  tables: ['employees'],
  statuses: onboardingStatusSchema.options,
  waitingStatuses: ['pending_review'],
  decisionStatuses: ['approved', 'rejected'],

  async listPage({ context, actor }, query) {
    const page = await listEmployees(context, actor, query);
    return summarizePage(page, ({ id, email, onboarding_status: status }) =>
      buildSummary(
        { id, employee_id: id, status },
        null,
        `Onboarding of ${email}`,
      ),
    );
  },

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
        'Field staff': employee.is_field,
        Joined: employee.joined_on,
        Left: employee.left_on,
        Note: employee.reviewer_note,
      },
      mediaPaths: employee.id_doc_path ? [employee.id_doc_path] : [],
    };
  },

  async saveDecision({ context, actor }, id, { status, reviewer_note }) {
    const { onboarding_status } = await getUnmaskedEmployee(context, actor, id);
    if (onboarding_status !== 'pending_review') {
      throw new CommandError(
        `The profile is ${onboarding_status}, not pending_review. "employee set --status" overrides it.`,
      );
    }
    const patch = parseInput(employeePatchSchema, {
      onboarding_status: status,
      reviewer_note,
    });
    return updateEmployee(context, actor, id, patch);
  },
};
