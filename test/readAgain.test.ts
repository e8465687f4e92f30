import { QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, it, vi } from 'vitest';
import { queryClient, QueryRoot } from '@/services/query/queryClient';
import { readAgain } from '@/services/query/readAgain';

afterEach(() => queryClient.clear());

it.each([
  ['stays in view', true],
  ['is covered meanwhile', false],
])('a screen that %s shows a change made during its first read', async (_, enabled) => {
  let stored = 'no visits';
  const options = { queryKey: [QueryRoot.visits, 'diary'], queryFn: async () => stored };
  const screen = new QueryObserver(queryClient, options);
  const leave = screen.subscribe(() => {});

  screen.setOptions({ ...options, enabled });
  stored = '250 visits';
  await readAgain([QueryRoot.visits]);
  screen.setOptions(options);

  await vi.waitFor(() => expect(screen.getCurrentResult().data).toBe('250 visits'));
  leave();
});
