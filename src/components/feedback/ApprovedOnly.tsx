import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { Notice } from './Notice';

interface ApprovedOnlyProps {
  children: ReactNode;
}

/** Shows a notice in place of `children` until the employee's profile is approved. */
export function ApprovedOnly({ children }: ApprovedOnlyProps) {
  const { t } = useTranslation();
  const isApproved = useIsApproved();
  return isApproved ? children : <Notice message={t('errors.not_approved')} />;
}
