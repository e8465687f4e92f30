import { getCoverage } from '@castles/core/api/catalogue';
import { useQuery } from '@tanstack/react-query';
import { callServer } from '@/data/session/callServer';
import { QueryRoot } from '@/services/query/queryClient';
import { benefitsOf, honestPitch } from '../services/benefits';
import type { Benefit, Pitch } from '../types';

export function usePitch(wanted: Pitch): { pitch: Pitch; benefits: Benefit[] } {
  const { data: coverage } = useQuery({
    queryKey: [QueryRoot.server, 'coverage'],
    queryFn: () => callServer(getCoverage, {}),
  });
  return { pitch: honestPitch(wanted, coverage), benefits: benefitsOf(coverage) };
}
