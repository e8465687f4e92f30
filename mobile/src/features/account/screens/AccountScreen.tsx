import { LANGUAGES } from '@castles/core/models/primitives';
import Ban from 'lucide-react-native/icons/ban';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Library from 'lucide-react-native/icons/library';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { FailureBanner } from '@/components/feedback/Failure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/LinkRow';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Heading, Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useFormats } from '@/hooks/useFormats';
import { chooseLanguage } from '@/services/i18n/language';
import { goTo } from '@/services/navigation/goTo';
import { useSession } from '@/data/session/sessionStore';
import { PlanSection } from '@/features/billing/sections/PlanSection';
import { ErrorLogSection } from '@/features/errorLog/sections/ErrorLogSection';
import { LocalToolsLink } from '@/features/localTools/entry';
import { SyncSection } from '@/features/sync/sections/SyncSection';
import { ProfileCard } from '../components/ProfileCard';
import { useDeleteAccount, useSignOut } from '../hooks/useAccountExits';
import { RenameSheet } from '../sections/RenameSheet';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', cs: 'Čeština' };

function SignInCard({ reason }: { reason: 'guest' | 'refused' }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Card>
      <Heading>{t(`${reason}.title`)}</Heading>
      <Words tone="muted">{t(`${reason}.message`)}</Words>
      <Button label={t(`${reason}.action`)} onPress={() => goTo(Route.SignIn)} />
    </Card>
  );
}

function Exits({ canDelete }: { canDelete: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const messageOf = useFailureMessage();
  return (
    <View className="gap-2 pt-2">
      <FailureBanner error={signOut.error} />
      {deletion.error && (
        <Banner kind="error" message={`${t('deletion.unconfirmed')} ${messageOf(deletion.error)}`} />
      )}
      <Button
        kind="secondary"
        glyph={LogOut}
        label={t('signOut.action')}
        isDisabled={deletion.isPending}
        onPress={signOut.mutate}
      />
      {canDelete && (
        <Button
          kind="danger"
          label={t('deletion.action')}
          isBusy={deletion.isPending}
          onPress={deletion.mutate}
        />
      )}
    </View>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { language } = useFormats();
  const { user, token } = useSession();
  const [isRenaming, setRenaming] = useState(false);

  return (
    <Page title={t('common:tab.Account')}>
      {user && <ProfileCard user={user} onRename={token ? () => setRenaming(true) : undefined} />}
      {!token && <SignInCard reason={user ? 'refused' : 'guest'} />}
      <SyncSection />
      <PlanSection />
      <Section title={t('transfer.title')}>
        <LinkRow glyph={FileDown} title={t('transfer.import')} onPress={() => goTo(Route.Import)} />
        <LinkRow glyph={FileUp} title={t('transfer.export')} onPress={() => goTo(Route.Export)} />
      </Section>
      <Section title={t('language')}>
        <ChoiceChips
          label={t('language')}
          values={LANGUAGES}
          chosen={language}
          labelOf={(value) => LANGUAGE_NAMES[value]}
          onChoose={(value) => void chooseLanguage(value)}
        />
      </Section>
      <Section title={t('links.title')}>
        {token && <LinkRow glyph={Ban} title={t('links.blocked')} onPress={() => goTo(Route.Blocked)} />}
        <LinkRow glyph={Library} title={t('links.sources')} onPress={() => goTo(Route.Sources)} />
        <LinkRow
          glyph={FileText}
          title={t('links.terms')}
          onPress={() => goTo(Route.Legal, { page: 'terms' })}
        />
        <LinkRow
          glyph={ShieldCheck}
          title={t('links.privacy')}
          onPress={() => goTo(Route.Legal, { page: 'privacy' })}
        />
        <ErrorLogSection />
        <LocalToolsLink />
      </Section>
      {user && <Exits key={token} canDelete={token !== null} />}
      {user && token && isRenaming && (
        <RenameSheet name={user.displayName} onClose={() => setRenaming(false)} />
      )}
    </Page>
  );
}
