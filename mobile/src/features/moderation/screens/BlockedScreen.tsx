import type { BlockedUser } from '@castles/core/models/report';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from '@/components/feedback/Failure';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { goTo } from '@/services/navigation/goTo';
import { useBlockedUsers, useOwnUserId, useUnblocking } from '../hooks/useModeration';

function BlockedRow({ user: { id, displayName } }: { user: BlockedUser }): ReactElement {
  const { t } = useTranslation('moderation');
  const { mutate, isPending, error } = useUnblocking(id);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Words kind="strong" className="max-w-full">
          {displayName}
        </Words>
        <Button
          kind="secondary"
          label={t('unblock')}
          spokenLabel={t('unblockName', { name: displayName })}
          isBusy={isPending}
          onPress={mutate}
        />
      </View>
      <FailureBanner error={error} />
    </Card>
  );
}

function BlockedRows(): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <Loaded query={useBlockedUsers()}>
      {(users) =>
        users.length > 0 ? (
          users.map((user) => <BlockedRow key={user.id} user={user} />)
        ) : (
          <Notice glyph={UserX} title={t('nobody')} message={t('nobodyHint')} />
        )
      }
    </Loaded>
  );
}

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const userId = useOwnUserId();
  return (
    <Page title={t('blockedPeople')}>
      {userId ? (
        <BlockedRows />
      ) : (
        <Notice glyph={UserX} title={t('needsAccount')}>
          <Button label={t('signIn')} onPress={() => goTo(Route.SignIn)} />
        </Notice>
      )}
    </Page>
  );
}
