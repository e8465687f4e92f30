import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient, QueryRoot } from '@/services/query/queryClient';
import { noticeDue, type NoticeKind } from '../services/planSummary';
import { hasSeenNotice, markNoticeSeen } from '@/data/plan/seenNotices.service';
import type { PlanSummary } from '../types';

/** A lapse is told once. A coming charge or a failed payment returns at each start until it is dismissed. */
export function usePlanNotice(plan: PlanSummary): { kind: NoticeKind | null; dismiss: () => void } {
  const due = noticeDue(plan);
  const notice = `${due} ${plan.endsAt}`;
  const queryKey = [QueryRoot.phone, 'planNoticeSeen', notice];
  const seen = useQuery({ queryKey, queryFn: () => hasSeenNotice(notice), enabled: due !== null });
  const { mutate: markSeen } = useMutation({ mutationFn: markNoticeSeen });
  const kind = seen.data === false ? due : null;

  useEffect(() => {
    if (kind === 'lapsed') markSeen(notice);
  }, [kind, notice, markSeen]);

  return {
    kind,
    dismiss() {
      queryClient.setQueryData(queryKey, true);
      markSeen(notice);
    },
  };
}
