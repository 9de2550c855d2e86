import { useContext } from 'react';
import { ProfileContext } from '../auth/useProfile';

/** The company's time zone, or UTC while nobody is signed in. */
export function useTimeZone(): string {
  return useContext(ProfileContext)?.company.timezone ?? 'UTC';
}
