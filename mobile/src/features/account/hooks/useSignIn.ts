import { type BrowserProvider, PROVIDERS } from '@castles/core/models/user';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteParams } from '@/constants/routes';
import { resumeStoredIntents } from '@/data/session/intents.service';
import { reportSignInClosed } from '@/data/session/requestSignIn.service';
import { useSession } from '@/data/session/sessionStore';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useFormats } from '@/hooks/useFormats';
import { CallFailure } from '@/services/api/failure';
import { logError } from '@/services/errors/logError';
import { showToast } from '@/services/feedback/toasts';
import { goBack } from '@/services/navigation/goTo';
import {
  askProvider,
  finishSignIn,
  hasSignedInWith,
  sendEmailLink,
  type SignInReturn,
  switchAccount,
} from '../services/signIn.service';

const EXPLAINED = ['bad_proof', 'other_device', 'provider_failed', 'mail_failed', 'mail_refused'] as const;

export interface SignIn {
  /** The address that a link last went to, and when. */
  sent: { email: string; at: number } | undefined;
  isSending: boolean;
  isAtProvider: boolean;
  isFinishing: boolean;
  failure: string | undefined;
  /** Set when the link or code is still good, and only the connection failed. */
  retry: (() => void) | undefined;
  /** Set when a link opened the screen. It takes the place of whoever is signed in. */
  switchByLink: (() => void) | undefined;
  sendLink(email: string): void;
  continueWith(provider: BrowserProvider): void;
  startOver(): void;
}

/** Closes the screen once a sign-in has succeeded on it, and tells whether one has. */
function useClosingOnceSignedIn(code: string | undefined): boolean {
  const { t } = useTranslation('account');
  const token = useSession((session) => session.token);
  const [tokenAtFirst] = useState(token);
  const isDone = token !== null && (token !== tokenAtFirst || hasSignedInWith(code));
  useFocusEffect(
    useCallback(() => {
      if (!isDone) return;
      showToast(t('signIn.done'));
      goBack();
      // Only a link carries on a sign-in that began before the app was closed.
      if (code) resumeStoredIntents().catch((error: unknown) => logError('resuming after sign-in', error));
    }, [isDone, code, t]),
  );
  useEffect(() => reportSignInClosed, []);
  return isDone;
}

/** Runs the Sign-in screen. `params` are those of a link that opened it. */
export function useSignIn(params: RouteParams['SignIn']): SignIn {
  const { t } = useTranslation('account');
  const { language } = useFormats();
  const messageOf = useFailureMessage();
  const provider = PROVIDERS.find((name) => name === params?.provider);
  const code = params?.code;
  const isDone = useClosingOnceSignedIn(code);

  const finish = useMutation({ mutationFn: (returned: SignInReturn) => finishSignIn(returned, language) });
  const change = useMutation({ mutationFn: (returned: SignInReturn) => switchAccount(returned, language) });
  const send = useMutation({ mutationFn: (email: string) => sendEmailLink(email, language) });
  const ask = useMutation({
    mutationFn: (chosen: BrowserProvider) => askProvider(chosen, language),
    onSuccess: (returned) => returned && finish.mutate(returned),
  });
  const startOver = (): void => [finish, change, send, ask].forEach((step) => step.reset());

  const { mutate: finishWith } = finish;
  // The token that stood in the link's way may turn out to be dead.
  const hasToken = useSession(({ token }) => token !== null);
  useEffect(() => {
    if (provider && code && !hasToken) finishWith({ provider, code });
  }, [provider, code, hasToken, finishWith]);

  function explain(error: Error): string {
    const known = EXPLAINED.find((name) => error instanceof CallFailure && error.code === name);
    if (!known) return messageOf(error);
    const cameByProvider = error === finish.error && finish.variables?.provider !== 'email';
    return t(`signIn.failure.${cameByProvider ? 'provider_failed' : known}`);
  }

  const error = finish.error ?? change.error ?? ask.error ?? send.error;
  const canRetry = finish.error instanceof CallFailure && finish.error.isTemporary;
  return {
    sent: send.isSuccess ? { email: send.variables, at: send.submittedAt } : undefined,
    isSending: send.isPending,
    isAtProvider: ask.isPending,
    isFinishing: finish.isPending || change.isPending || isDone,
    failure: error ? explain(error) : undefined,
    retry: canRetry ? () => finish.variables && finish.mutate(finish.variables) : undefined,
    switchByLink: provider && code && !change.isSuccess ? () => change.mutate({ provider, code }) : undefined,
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
