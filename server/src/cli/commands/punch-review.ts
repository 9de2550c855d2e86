import type { ReviewStatus } from '@muster/domain/punches/review-status';
import {
  correctionReasonSchema,
  punchFlagSchema,
  type AdminPunch,
  type PunchFlag,
} from '@muster/domain/punches/schemas';
import { Option } from 'commander';
import { collectPages } from '../../core/db/iterate-pages';
import {
  listPunchesForReview,
  reviewPunches,
} from '../../features/punches/review-service';
import { acceptRefusedPunches } from '../../features/regularizations/correction-service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { CommandError } from '../command-error';
import { FILTER_OPTIONS, readListFilters } from '../list-filters';
import { resolvePunch } from '../records/punch';
import type { CompanySession, Runtime } from '../runtime';

const REASON_OPTIONS: FieldOptions = {
  reason: ['--reason <text>', 'why they are added; the employee sees it'],
};

/** How an option selects among the punches that wait for review. */
interface Selector {
  option: string;
  isGiven: boolean;
  status: ReviewStatus;
  matches(punch: AdminPunch): boolean;
}

/** The punches that the command names by id, or else those that `selector` matches. */
async function selectPunchIds(
  session: CompanySession,
  command: AdminCommand,
  { option, isGiven, status, matches }: Selector,
): Promise<string[]> {
  const hasIds = command.args.length > 0;
  if (hasIds === isGiven) {
    throw new CommandError(`Pass either ids or ${option}.`);
  }
  if (hasIds) {
    const named = await Promise.all(
      command.args.map(idPrefix => resolvePunch(session, idPrefix)),
    );
    return named.map(punch => punch.id);
  }
  const filters = await readListFilters(session, command);
  const waiting = await collectPages(page =>
    listPunchesForReview(session.context, session.actor, {
      ...filters,
      ...page,
      status,
      isReviewed: false,
    }),
  );
  return waiting.filter(matches).map(punch => punch.id);
}

export function addPunchReviewCommands(
  group: AdminCommand,
  runtime: Runtime,
): void {
  group
    .command('review [ids...]')
    .description(
      'mark flagged or refused punches as reviewed, which clears them from the inbox',
    )
    .addFields(FILTER_OPTIONS)
    .addOption(
      new Option(
        '--flag <flag>',
        'all waiting punches that have only this flag',
      ).choices(punchFlagSchema.options),
    )
    .addExamples(
      'punch review 3f2a9c1e 77b0d2aa',
      'punch review --flag offline',
    )
    .action(async function (_ids: string[], { flag }: { flag?: PunchFlag }) {
      const session = await runtime.openCompany();
      const ids = await selectPunchIds(session, this, {
        option: '--flag',
        isGiven: flag !== undefined,
        status: 'flagged',
        matches: punch => punch.flags.every(other => other === flag),
      });
      const result = await reviewPunches(session.context, session.actor, ids);
      runtime.printResult(
        result,
        `Punches marked as reviewed: ${result.reviewed_count}.`,
      );
    });

  group
    .command('accept [ids...]')
    .description('add refused punches after all, at their own times')
    .addFields(FILTER_OPTIONS)
    .addFields(REASON_OPTIONS, ['reason'])
    .option('--late', 'all waiting punches that arrived after max_offline_days')
    .addExamples(
      'punch accept --late --employee E001 --reason "No network on site"',
    )
    .action(async function (
      _ids: string[],
      { late = false }: { late?: boolean },
    ) {
      const { reason } = this.parseFields(correctionReasonSchema);
      const session = await runtime.openCompany();
      const ids = await selectPunchIds(session, this, {
        option: '--late',
        isGiven: late,
        status: 'refused',
        matches: punch => punch.rejection_code === 'punch_too_old',
      });
      const { items } = await acceptRefusedPunches(
        session.context,
        session.actor,
        { ids, reason },
      );
      runtime.printResult(items, `Punches added: ${items.length}.`);
    });
}
