import type { ClaimDecision } from '@muster/domain/expenses/schemas';
import { sumAmounts } from '@muster/domain/money/arithmetic';
import { addDays } from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import { decideClaim } from '../../server/src/features/expenses/review';
import { createClaim } from '../../server/src/features/expenses/service';
import { storeMedia } from '../../server/src/features/media/service';
import type { DemoSeed, Seeder } from './demo-seed';
import { DEMO_TIME_ZONE, type DemoRole } from './logins';
import {
  drawInvoicePdf,
  drawReceiptPhoto,
  type DemoReceipt,
} from './receipt-files';

const CURRENCY = 'INR';
const DAYS_PER_DECISION = 2;

interface DemoClaim extends Pick<DemoReceipt, 'merchant' | 'items'> {
  role: DemoRole;
  daysAgo: number;
  category: string;
  description: string;
  hasInvoice?: boolean;
  status?: 'draft';
  decisions?: ClaimDecision[];
}

const CLAIMS: DemoClaim[] = [
  {
    role: 'office',
    daysAgo: 24,
    category: 'lodging',
    description: 'Two nights for the branch audit',
    merchant: 'Demo Hotel',
    items: { 'Room, 2 nights': '7000.00', Tax: '840.00' },
    hasInvoice: true,
    decisions: [
      { status: 'approved' },
      { status: 'reimbursed', reviewer_note: 'Paid to your salary account.' },
    ],
  },
  {
    role: 'office',
    daysAgo: 15,
    category: 'supplies',
    description: 'Notebooks and markers',
    merchant: 'Demo Stationers',
    items: { Notebooks: '420.00', Markers: '195.00' },
    decisions: [
      {
        status: 'rejected',
        reviewer_note: 'Please order stationery through the office store.',
      },
    ],
  },
  {
    role: 'office',
    daysAgo: 8,
    category: 'meals',
    description: 'Lunch with a client',
    merchant: 'Demo Canteen',
    items: { 'Thali x 3': '1050.00', 'Coffee x 3': '210.00', Tax: '63.00' },
    decisions: [
      {
        status: 'approved',
        approved_amount: '1200',
        reviewer_note: 'Meals are covered up to ₹400 a person.',
      },
    ],
  },
  {
    role: 'office',
    daysAgo: 3,
    category: 'travel',
    description: 'Taxi to the Depot',
    merchant: 'Demo Taxi',
    items: { 'Fare, 18 km': '412.50', Toll: '60.00' },
  },
  {
    role: 'office',
    daysAgo: 1,
    category: 'other',
    description: 'Courier for signed contracts',
    merchant: 'Demo Courier',
    items: { 'Express parcel': '260.00' },
    status: 'draft',
  },
  {
    role: 'field',
    daysAgo: 12,
    category: 'fuel',
    description: 'Customer visits',
    merchant: 'Demo Fuel Station',
    items: { 'Petrol, 9 l': '926.10' },
    decisions: [{ status: 'approved' }, { status: 'reimbursed' }],
  },
  {
    role: 'field',
    daysAgo: 2,
    category: 'fuel',
    description: 'Customer visits',
    merchant: 'Demo Fuel Station',
    items: { 'Petrol, 8 l': '823.20' },
  },
];

async function seedClaim(
  { context, clock, today, admin, employees }: DemoSeed,
  claim: DemoClaim,
): Promise<void> {
  const { category, description, status = 'submitted', decisions = [] } = claim;
  const employee = employees[claim.role];
  const date = addDays(today, -claim.daysAgo);
  const total = sumAmounts(Object.values(claim.items), CURRENCY);
  const receipt = { ...claim, date, total };
  const files = [await drawReceiptPhoto(receipt)];
  if (claim.hasInvoice) {
    files.push(await drawInvoicePdf(receipt));
  }

  clock.setTime(toEpochMs(date, '18:20', DEMO_TIME_ZONE));
  const uploads = await Promise.all(
    files.map(file => storeMedia(context, employee, 'receipt', file)),
  );
  const { id } = await createClaim(context, employee, {
    date,
    category,
    description,
    status,
    amount: total,
    currency: CURRENCY,
    receipt_paths: uploads.map(upload => upload.path),
  });
  for (const [index, decision] of decisions.entries()) {
    const decisionDate = addDays(date, (index + 1) * DAYS_PER_DECISION);
    clock.setTime(toEpochMs(decisionDate, '11:05', DEMO_TIME_ZONE));
    await decideClaim(context, admin, id, decision);
  }
}

export const seedExpenses: Seeder = async seed => {
  for (const claim of CLAIMS) {
    await seedClaim(seed, claim);
  }
};
