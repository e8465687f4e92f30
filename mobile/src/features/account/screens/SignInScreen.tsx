import { SIGN_IN_LIFETIME_MINUTES } from '@castles/core/api/accounts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleUser from 'lucide-react-native/icons/circle-user';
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
import { goBack, goTo } from '@/services/navigation/goTo';
import { useSession } from '@/data/session/sessionStore';
import { AppleButton } from '../components/AppleButton';
import { EmailForm } from '../components/EmailForm';
import { ProviderButton } from '../components/ProviderButton';
import { useSignIn } from '../hooks/useSignIn';
import { LocalMailbox } from '../sections/LocalMailbox';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const signIn = useSignIn(route.params);
  const { user, token } = useSession();
  const account = user && [t(`provider.${user.provider}`), user.email].filter(Boolean).join('\n');
  const [email, setEmail] = useState(user?.provider === 'email' ? (user.email ?? '') : '');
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

  if (token) {
    const message = [account, signIn.switchByLink && t('otherAccount.link')].filter(Boolean).join('\n\n');
    return (
      <Page title={t('signIn.title')}>
        {failureBanner}
        <Notice glyph={CircleUser} title={t('otherAccount.title')} message={message} />
        <Button label={t('otherAccount.stay')} onPress={goBack} />
        {signIn.switchByLink && (
          <Button kind="secondary" label={t('otherAccount.switch')} onPress={signIn.switchByLink} />
        )}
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

  const reason = user ? 'refused' : 'guest';
  return (
    <Page title={t('signIn.title')}>
      {failureBanner}
      <View className="gap-1 pb-1">
        <Heading kind="title">{t(`${reason}.title`)}</Heading>
        <Words tone="muted">{t(`${reason}.message`)}</Words>
        {account ? <Words kind="strong">{account}</Words> : null}
      </View>
      <EmailForm initialEmail={email} isSending={signIn.isSending} onSend={sendLink} />
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <Words kind="meta" tone="muted">
          {t('signIn.or')}
        </Words>
        <View className="h-px flex-1 bg-line" />
      </View>
      <ProviderButton
        provider="google"
        isDisabled={signIn.isAtProvider}
        onPress={() => signIn.continueWith('google')}
      />
      <AppleButton isDisabled={signIn.isAtProvider} onPress={() => signIn.continueWith('apple')} />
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
