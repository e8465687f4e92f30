import { SIGN_IN_LIFETIME_MINUTES } from '@castles/core/api/accounts';
import { BROWSER_PROVIDERS } from '@castles/core/models/user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Heading, Words } from '@/components/ui/Words';
import { Route } from '@/constants/routes';
import type { ScreenProps } from '@/navigation/screenSpec';
import { goTo } from '@/services/navigation/goTo';
import { useSession } from '@/data/session/sessionStore';
import { EmailForm } from '../components/EmailForm';
import { useSignIn } from '../hooks/useSignIn';
import { LocalMailbox } from '../sections/LocalMailbox';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const signIn = useSignIn(route.params);
  const [refusedUser] = useState(() => useSession.getState().user);
  const [email, setEmail] = useState(refusedUser?.provider === 'email' ? (refusedUser.email ?? '') : '');
  const { sent, failure, retry } = signIn;

  function sendLink(address: string): void {
    setEmail(address);
    signIn.sendLink(address);
  }

  const failureBanner = failure && (
    <Banner kind="error" glyph={CircleAlert} message={failure}>
      {retry && <Button kind="secondary" label={t('common:retry')} onPress={retry} />}
    </Banner>
  );

  if (signIn.isFinishing) {
    return (
      <Page title={t('signIn.title')}>
        <Notice glyph={LogIn} title={t('signIn.finishing')} />
      </Page>
    );
  }

  if (sent) {
    return (
      <Page title={t('signIn.title')}>
        {failureBanner}
        <Notice
          glyph={MailCheck}
          title={t('signIn.sentTitle')}
          message={t('signIn.sentMessage', { email: sent.email, minutes: SIGN_IN_LIFETIME_MINUTES })}
        />
        <LocalMailbox {...sent} />
        <Button kind="secondary" label={t('signIn.sendAgain')} onPress={() => sendLink(sent.email)} />
        <Button kind="plain" label={t('signIn.otherWay')} onPress={signIn.startOver} />
      </Page>
    );
  }

  const reason = refusedUser ? 'refused' : 'guest';
  return (
    <Page title={t('signIn.title')}>
      {failureBanner}
      <View className="gap-1 pb-1">
        <Heading kind="title">{t(`${reason}.title`)}</Heading>
        <Words tone="muted">{t(`${reason}.message`)}</Words>
        {refusedUser && (
          <Words kind="strong">
            {[t(`provider.${refusedUser.provider}`), refusedUser.email].filter(Boolean).join(' · ')}
          </Words>
        )}
      </View>
      <EmailForm initialEmail={email} isSending={signIn.isSending} onSend={sendLink} />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <Words kind="meta" tone="muted">
          {t('signIn.or')}
        </Words>
        <View className="h-px flex-1 bg-line" />
      </View>
      {BROWSER_PROVIDERS.map((provider) => (
        <Button
          key={provider}
          kind="secondary"
          label={t(`signIn.continueWith.${provider}`)}
          isBusy={signIn.openProvider === provider}
          isDisabled={signIn.openProvider !== undefined && signIn.openProvider !== provider}
          onPress={() => signIn.continueWith(provider)}
        />
      ))}
      <View className="grow justify-end pt-2">
        <Words kind="meta" tone="muted" className="text-center">
          {t('signIn.consent')}
        </Words>
        <View className="flex-row flex-wrap justify-center">
          {LEGAL_PAGES.map((page) => (
            <Button
              key={page}
              kind="plain"
              className="max-w-full"
              label={t(`links.${page}`)}
              onPress={() => goTo(Route.Legal, { page })}
            />
          ))}
        </View>
      </View>
    </Page>
  );
}
