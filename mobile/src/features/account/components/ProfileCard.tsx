import type { User } from '@castles/core/models/user';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Heading, Words } from '@/components/ui/Words';

export function ProfileCard({ user, onRename }: { user: User; onRename?: () => void }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card className="flex-row items-center">
      <View className="h-[48px] w-[48px] items-center justify-center rounded-full bg-tint">
        <Icon glyph={CircleUser} size={26} color="deep" />
      </View>
      <View className="flex-1 pl-1">
        <Heading>{user.displayName}</Heading>
        {user.email ? <Words kind="meta">{user.email}</Words> : null}
        <Words kind="meta" tone="muted">
          {t(`provider.${user.provider}`)}
        </Words>
      </View>
      {onRename && <IconButton glyph={Pencil} color="primary" label={t('name.change')} onPress={onRename} />}
    </Card>
  );
}
