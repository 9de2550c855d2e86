import type { Device } from '../../device/device';
import { useServices } from './useServices';

export function useDevice(): Device {
  return useServices().device;
}
