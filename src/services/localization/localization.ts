import { createInstance } from 'i18next';
import type { Device } from '../../device/device';
import type { Store } from '../../redux/store';

export function createLocalization(_device: Device, _store: Store) {
  return { i18n: createInstance(), start: () => () => {} };
}
