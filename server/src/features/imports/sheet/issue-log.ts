import { MAX_ISSUE_COUNT } from '@muster/domain/imports/limits';
import type {
  ImportIssue,
  ImportQuestion,
} from '@muster/domain/imports/schemas';

const MAX_QUOTED_CHOICE_COUNT = 8;

const WHOLE_FILE = { row: null, column: null };

export type Address = Partial<Pick<ImportIssue, 'row' | 'column'>>;

/** Ends the reading of a file whose log already says why. */
export class StopReadingError extends Error {}

/** Always quotes the last choice, which for a column is to ignore it. */
function describeChoices({ option, choices }: ImportQuestion): string {
  const quotedChoices = choices.map(choice => `"${choice}"`);
  const excessCount = choices.length - MAX_QUOTED_CHOICE_COUNT - 1;
  if (excessCount > 0) {
    quotedChoices.splice(MAX_QUOTED_CHOICE_COUNT, excessCount, 'the like');
  }
  return `Set the ${option} option to ${quotedChoices.join(' or ')}.`;
}

export class IssueLog {
  private readonly noticesByKey = new Map<string, ImportIssue>();
  private readonly askedQuestions = new Set<string>();

  /** `issues` is plain data, so that another process can continue the log. */
  constructor(
    readonly issues = {
      errors: [] as ImportIssue[],
      error_count: 0,
      notices: [] as ImportIssue[],
      notice_count: 0,
    },
  ) {}

  get errorCount(): number {
    return this.issues.error_count;
  }

  /** A question is logged once, because one answer resolves every occurrence. */
  addError(reason: string, address?: Address, question?: ImportQuestion): void {
    const issue: ImportIssue = { ...WHOLE_FILE, ...address, message: reason };
    if (question) {
      const advice = describeChoices(question);
      if (this.askedQuestions.has(advice)) {
        return;
      }
      this.askedQuestions.add(advice);
      issue.message = `${reason} ${advice}`;
      issue.question = question;
    }
    if (++this.issues.error_count <= MAX_ISSUE_COUNT) {
      this.issues.errors.push(issue);
    }
  }

  /** The rows of one column that share a message share one notice. */
  addNotice(message: string, address: Address = {}): void {
    const key = `${address.column} ${message}`;
    const earlierNotice = this.noticesByKey.get(key);
    if (earlierNotice && address.row) {
      earlierNotice.other_rows ??= [];
      earlierNotice.other_rows.push(address.row);
    } else if (++this.issues.notice_count <= MAX_ISSUE_COUNT) {
      const notice = { ...WHOLE_FILE, ...address, message };
      this.noticesByKey.set(key, notice);
      this.issues.notices.push(notice);
    }
  }
}
