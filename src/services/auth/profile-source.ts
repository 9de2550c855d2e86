import { profileEndpoints } from '@muster/domain/employees/endpoints';
import { profileSchema, type Profile } from '@muster/domain/employees/schemas';
import { QueryObserver } from '@tanstack/query-core';
import type { KeyValueStore } from '../../device/storage';
import type { Store } from '../../redux/store';
import { createEmitter } from '../events/emitter';
import type { Queries } from '../queries/queries';
import { createStoredValue } from '../storage/stored-value';
import { runWhileSignedIn } from './run-while-signed-in';

/**
 * The signed-in employee's profile. It has a copy outside the query cache, so
 * that neither eviction nor a damaged cache leaves an offline app without one.
 */
export function createProfileSource(
  store: Store,
  stateStore: KeyValueStore,
  queries: Queries,
) {
  const storedProfile = createStoredValue(stateStore, 'profile', profileSchema);
  const profileChanges = createEmitter();
  const queryOptions = {
    ...queries.buildOptions(profileEndpoints.getProfile, {}),
    staleTime: Infinity,
  };
  let currentProfile: Profile | null = null;

  function publishProfile(profile: Profile | null): void {
    currentProfile = profile;
    profileChanges.emit();
  }

  function observeProfile(employeeId: string) {
    const restoredProfile = storedProfile.read();
    const observer = new QueryObserver(queries.client, {
      ...queryOptions,
      initialData:
        restoredProfile?.id === employeeId ? restoredProfile : undefined,
    });
    const unsubscribe = observer.subscribe(({ data }) => {
      if (data && data !== currentProfile) {
        storedProfile.write(data);
        publishProfile(data);
      }
    });
    publishProfile(observer.getCurrentResult().data ?? null);

    return () => {
      unsubscribe();
      if (store.getState().auth.employeeId === null) {
        storedProfile.remove();
        publishProfile(null);
      }
    };
  }

  return {
    queryOptions,
    /** Null while nobody is signed in. */
    getProfile: () => currentProfile,
    /** Stores a profile that came in another response, which saves a request. */
    setProfile(profile: Profile): void {
      storedProfile.write(profile);
      queries.client.setQueryData(queryOptions.queryKey, profile);
    },
    subscribe: profileChanges.subscribe,
    start: () => runWhileSignedIn(store, observeProfile),
  };
}

export type ProfileSource = ReturnType<typeof createProfileSource>;
