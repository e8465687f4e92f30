import type { Monument } from '@castles/core/models/monument';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { Words } from '@/components/ui/Words';
import { useOfflineList } from '@/data/offlineLists/useOfflineList';
import { useAccess, useOfflinePremiumEnd, useWithPremium } from '@/data/plan/useAccess';
import { useFormats } from '@/hooks/useFormats';

const LOOKS = {
  saving: { glyph: Download, color: 'primary' },
  kept: { glyph: CircleCheck, color: 'success' },
  lacking: { glyph: CircleAlert, color: 'warning' },
} as const;

/** Keeps a list's places on the phone, and says how far that has come, what it weighs and how long it can be read. */
export function OfflineCard({
  id,
  monuments,
}: {
  id: string;
  monuments: readonly Monument[];
}): ReactElement | null {
  const { t } = useTranslation(['lists', 'common']);
  const formats = useFormats();
  const isLocked = !useAccess().may('customLists');
  const premiumEnd = useOfflinePremiumEnd();
  const placeIds = monuments.map((monument) => monument.id);
  const { held, isRunning, progress, error, setKept, retry } = useOfflineList(id, placeIds);
  const keep = useWithPremium(`keepOffline:${id}`, 'customLists', () => setKept(true));
  if (monuments.length === 0) return null;
  if (!held) {
    return (
      <>
        <LinkRow
          glyph={Download}
          title={t('offline.keep')}
          detail={t('offline.keepHint')}
          isLocked={isLocked}
          onPress={keep}
        />
        <FailureBanner error={error} />
      </>
    );
  }

  const hasEveryPlace = held.places >= monuments.length;
  const isSaving = isRunning && (!hasEveryPlace || (held.missingPhotos > 0 && progress !== null));
  const state = isSaving ? 'saving' : hasEveryPlace && !isLocked ? 'kept' : 'lacking';
  const title = {
    saving: progress ? t(`offline.saving.${progress.part}`, { ...progress }) : t('offline.starting'),
    kept: t('offline.kept'),
    lacking: isLocked
      ? t('offline.locked')
      : t('offline.partly', { done: held.places, total: monuments.length }),
  }[state];
  const facts = [
    held.bytes < 1e6
      ? t('offline.kB', { size: Math.ceil(held.bytes / 1e3) })
      : t('offline.MB', { size: formats.number(held.bytes / 1e6) }),
    held.missingPhotos > 0 && t('offline.missingPhotos', { count: held.missingPhotos }),
  ];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Icon {...LOOKS[state]} />
        <View className="flex-1 gap-0.5">
          <Words role={isSaving ? undefined : 'status'} kind="strong">
            {title}
          </Words>
          {isSaving ? (
            <Bar share={progress ? progress.done / progress.total : 0} />
          ) : (
            <Words kind="meta" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </Words>
          )}
        </View>
        <IconButton glyph={Trash} color="quiet" label={t('offline.remove')} onPress={() => setKept(false)} />
      </View>
      {state === 'kept' && premiumEnd && (
        <Words kind="meta" tone="muted">
          {t('offline.until', { time: formats.dateTime(premiumEnd) })}
        </Words>
      )}
      {state === 'lacking' && !isLocked && (
        <>
          <FailureBanner error={error} />
          <Button kind="secondary" label={t('common:retry')} onPress={retry} />
        </>
      )}
    </Card>
  );
}
