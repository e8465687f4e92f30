import { type BrowserProvider, PROVIDERS } from '@castles/core/models/user';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteParams } from '@/constants/routes';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useFormats } from '@/hooks/useFormats';
import { CallFailure } from '@/services/api/failure';
import { showToast } from '@/services/feedback/toasts';
import { goBack } from '@/services/navigation/goTo';
import { logError } from '@/services/errors/logError';
import { resumeStoredIntents } from '@/data/session/intents.service';
import { useSession } from '@/data/session/sessionStore';
import { reportSignInClosed } from '@/data/session/requestSignIn.service';
import { askProvider, finishSignIn, sendEmailLink, type SignInReturn } from '../services/signIn.service';

const EXPLAINED = ['bad_proof', 'other_device', 'provider_failed', 'mail_failed', 'mail_refused'] as const;

interface SignIn {
  /** The address that a link last went to, and when. */
  sent: { email: string; at: number } | undefined;
  isSending: boolean;
  openProvider: BrowserProvider | undefined;
  isFinishing: boolean;
  failure: string | undefined;
  /** Set when the link or code is still good, and only the connection failed. */
  retry: (() => void) | undefined;
  sendLink(email: string): void;
  continueWith(provider: BrowserProvider): void;
  startOver(): void;
}

function useClosingOnceSignedIn(): void {
  const { t } = useTranslation('account');
  const isSignedIn = useSession(({ token }) => token !== null);
  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) return;
      showToast(t('signIn.done'));
      goBack();
      resumeStoredIntents().catch((error: unknown) => logError('intents.resume', error));
    }, [isSignedIn, t]),
  );
  useEffect(() => reportSignInClosed, []);
}

/** Runs the Sign-in screen. `params` are those of a link that opened it. */
export function useSignIn(params: RouteParams['SignIn']): SignIn {
  const { t } = useTranslation('account');
  const { language } = useFormats();
  const messageOf = useFailureMessage();
  useClosingOnceSignedIn();

  const finish = useMutation({ mutationFn: (returned: SignInReturn) => finishSignIn(returned, language) });
  const send = useMutation({ mutationFn: (email: string) => sendEmailLink(email, language) });
  const ask = useMutation({
    mutationFn: (provider: BrowserProvider) => askProvider(provider, language),
    onSuccess: (returned) => returned && finish.mutate(returned),
  });
  const startOver = (): void => [finish, send, ask].forEach((step) => step.reset());

  const { mutate: finishWith } = finish;
  const provider = PROVIDERS.find((name) => name === params?.provider);
  const code = params?.code;
  useEffect(() => {
    if (provider && code) finishWith({ provider, code });
  }, [provider, code, finishWith]);

  function explain(error: Error): string {
    const known = EXPLAINED.find((name) => error instanceof CallFailure && error.code === name);
    return known ? t(`signIn.failure.${known}`) : messageOf(error);
  }

  const error = finish.error ?? ask.error ?? send.error;
  const canRetry = finish.error instanceof CallFailure && finish.error.isPassing;
  return {
    sent: send.isSuccess ? { email: send.variables, at: send.submittedAt } : undefined,
    isSending: send.isPending,
    openProvider: ask.isPending ? ask.variables : undefined,
    isFinishing: finish.isPending,
    failure: error ? explain(error) : undefined,
    retry: canRetry ? () => finish.variables && finish.mutate(finish.variables) : undefined,
    sendLink(email) {
      startOver();
      send.mutate(email);
    },
    continueWith(chosen) {
      startOver();
      ask.mutate(chosen);
    },
    startOver,
  };
}
