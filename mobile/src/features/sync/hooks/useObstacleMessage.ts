import { useTranslation } from 'react-i18next';
import { useFailureCause } from '@/hooks/useFailureMessage';

const OBSTACLES = [
  'offline',
  'unreachable',
  'timeout',
  'badReply',
  'server',
  'rateLimited',
  'diskFull',
] as const;

/** Turns the error that stopped a sync pass into a sentence. */
export function useObstacleMessage(): (error: unknown) => string {
  const { t } = useTranslation('sync');
  const causeOf = useFailureCause();
  return (error) => t(`obstacle.${OBSTACLES.find((obstacle) => obstacle === causeOf(error)) ?? 'unknown'}`);
}
