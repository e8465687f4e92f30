import { type FaultMode, getFault, setFault } from '@castles/core/api/local/fault';
import { useMutation, useQuery } from '@tanstack/react-query';
import { callServer } from '@/data/session/callServer';
import { QueryRoot } from '@/services/query/queryClient';

interface FaultSwitch {
  mode: FaultMode | undefined;
  error: unknown;
  choose: (mode: FaultMode) => void;
}

export function useFaultSwitch(): FaultSwitch {
  const current = useQuery({
    queryKey: [QueryRoot.server, 'fault'],
    queryFn: () => callServer(getFault, {}),
  });
  const change = useMutation({
    mutationFn: (mode: FaultMode) => callServer(setFault, { body: { mode } }),
    onSuccess: () => current.refetch(),
  });
  return { mode: current.data?.mode, error: change.error ?? current.error, choose: change.mutate };
}
