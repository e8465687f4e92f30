import { getEvent, getEventCalendar, getEventPage, getMonumentEvents } from '@castles/core/api/events';
import type { MonumentEvent } from '@castles/core/models/event';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Pages, usePages } from '@/hooks/usePages';
import { callServer } from '@/data/session/callServer';
import { QueryRoot } from '@/services/query/queryClient';

const TYPING_PAUSE_MS = 250;

export function useEventPages(filter: { q?: string; day?: string }): Pages<MonumentEvent> {
  return usePages(['events', filter], async (after) => {
    const { events, next } = await callServer(getEventPage, { query: { ...filter, after } });
    return { items: events, next };
  });
}

/** The typed words once typing pauses, so that not every letter costs a call. */
export function useSettledQuery(typed: string): string | undefined {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled || undefined;
}

export function useEventCounts(month: string): UseQueryResult<Record<string, number>> {
  return useQuery({
    queryKey: [QueryRoot.server, 'eventCounts', month],
    queryFn: async () => (await callServer(getEventCalendar, { params: { month } })).days,
  });
}

export function useMonumentEvents(id: string): UseQueryResult<{ events: MonumentEvent[]; total: number }> {
  return useQuery({
    queryKey: [QueryRoot.server, 'monumentEvents', id],
    queryFn: () => callServer(getMonumentEvents, { params: { id } }),
  });
}

export function useEvent(id: string): UseQueryResult<MonumentEvent> {
  return useQuery({
    queryKey: [QueryRoot.server, 'event', id],
    queryFn: async () => (await callServer(getEvent, { params: { id } })).event,
  });
}
