import { z } from 'zod';
import { dateSchema, idSchema } from '../api/fields';
import { formatMoney } from '../money/format';

/** A request that awaits a decision, or money that one side still owes. */
export const openItemSchema = z
  .object({
    kind: z.enum([
      'leave',
      'leave_cancellation',
      'regularization',
      'claim',
      'advance',
      'ticket',
    ]),
    id: idSchema,
    employee_id: idSchema,
    status: z.string(),
    /** The date that a leave request, regularization or claim concerns. */
    date: dateSchema.nullable(),
    /** What is asked for or, once approved or paid out, what is still owed. */
    amount: z.string().nullable(),
    currency: z.string().nullable(),
  })
  .meta({ id: 'OpenItem' });

export type OpenItem = z.infer<typeof openItemSchema>;

/** Such as "approved claim of ₹1,250.50 for 2027-02-05". */
export function describeOpenItem(item: OpenItem): string {
  const { status, kind, amount, currency, date } = item;
  const money = amount && currency && formatMoney(amount, currency);
  return [
    `${status} ${kind}`.replace(/_/g, ' '),
    money &&
      (status === 'disbursed' ? `with ${money} outstanding` : `of ${money}`),
    date && `for ${date}`,
  ]
    .filter(Boolean)
    .join(' ');
}
