import type { Payslip, TimesheetCheck } from '@muster/domain/payslips/schemas';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useTimesheetMismatch } from '../../hooks/pay/useTimesheetMismatch';

interface TimesheetCheckNoticeProps {
  payslip: Payslip;
  check: TimesheetCheck;
}

export function TimesheetCheckNotice({
  payslip,
  check,
}: TimesheetCheckNoticeProps) {
  const { t } = useTranslation('pay');
  const { notices, openTicket } = useTimesheetMismatch(payslip, check);
  const action = { label: t('askHr'), onPress: openTicket };

  if (notices.length === 0) {
    return <Notice tone="good" message={t('check.matches')} />;
  }
  return notices.map((notice, index) => (
    <Notice
      key={notice.title}
      {...notice}
      tone="waiting"
      action={index === notices.length - 1 ? action : undefined}
    />
  ));
}
