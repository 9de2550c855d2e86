import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/theme/useHasLargeText';
import { Columns } from '../layout/Columns';

interface FieldRowProps {
  children: ReactNode;
}

/** Fields side by side, or one below the other when the text is large. */
export function FieldRow({ children }: FieldRowProps) {
  return useHasLargeText() ? children : <Columns>{children}</Columns>;
}
