import type { Profile } from '@muster/domain/employees/schemas';
import { createContext, useContext } from 'react';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in employee, with their company and site. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile requires a signed-in employee.');
  }
  return profile;
}
