import { useQuery } from '@tanstack/react-query';
import { buildHomeQuery } from '../../services/home/home-query';
import { useServices } from '../app/useServices';

export function useHome() {
  return useQuery(buildHomeQuery(useServices()));
}
