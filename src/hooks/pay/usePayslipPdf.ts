import type { Payslip } from '@muster/domain/payslips/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { loadPayslipPdf } from '../../services/pay/payslip-pdf';
import { useServices } from '../app/useServices';

/** Downloads on mount, and again when the month is republished. */
export function usePayslipPdf(payslip: Payslip) {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['payslip-pdf', payslip.id, payslip.revision],
    queryFn: () => loadPayslipPdf(services, payslip, setProgress),
    // The file must not be replaced while the viewer has it open.
    staleTime: 'static',
    gcTime: 0,
    meta: { dependsOn: [] },
  });
  return { query, progress };
}
