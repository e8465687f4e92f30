import { SIGN_IN_LIFETIME_MINUTES as MINUTES } from '@castles/core/api/accounts';
import type { Language } from '@castles/core/models/primitives';

const en = {
  visitor: 'Visitor',
  mail: {
    signIn: {
      subject: 'Sign in to Castle Visit Tracker',
      lead: `Open this link on the device where you asked for it. It works once, for ${MINUTES} minutes.`,
      action: 'Sign in',
      closing: 'If you did not ask for it, ignore this mail. Do not pass the link to anyone.',
    },
    deletion: {
      subject: 'Delete your Castle Visit Tracker account',
      lead: `This link opens a page where you can delete your account. It works for ${MINUTES} minutes.`,
      action: 'Go to the page',
      closing: 'If you did not ask for it, ignore this mail: nothing is deleted.',
    },
  },
  linkPage: {
    title: 'Finish signing in',
    message:
      'This works only on the device where you asked for the link. If this is another, open the mail there.',
    action: 'Open the app',
  },
  expired: {
    title: 'This link no longer works',
    message: `A link works once, for ${MINUTES} minutes. Go back to where you started and try again.`,
  },
  deletion: {
    title: 'Delete your account',
    what: 'Deleting removes your account with its visits, photos, lists and visitors’ book entries from our server at once. It cannot be undone. Each of your phones erases its copy when the app next has a connection.',
    how: 'First show that the account is yours, in the way that you sign in. You will be asked once more before anything is deleted.',
    email: 'E-mail address',
    sendLink: 'Send me a link',
    continueWith: { google: 'Continue with Google', apple: 'Continue with Apple' },
    problem: {
      address: 'We cannot send mail to this address. Check its spelling.',
      later: 'We cannot send the mail just now. Try again in a few minutes.',
      noAccount: 'There is no such account. If you sign in another way, try that one.',
    },
    sent: { title: 'Check your mail', message: `We sent you a link. It works for ${MINUTES} minutes.` },
    question: 'Delete this account?',
    subscription:
      'Deleting the account does not cancel a subscription. Unless you have cancelled it in the App Store or Google Play, the store goes on billing you.',
    confirm: 'Delete everything',
    done: { title: 'Your account is deleted', message: 'Its data is gone from our server.' },
  },
};

const cs: typeof en = {
  visitor: 'Návštěvník',
  mail: {
    signIn: {
      subject: 'Přihlášení do Castle Visit Tracker',
      lead: `Tento odkaz otevřete v zařízení, ve kterém jste o něj požádali. Funguje jednou a platí ${MINUTES} minut.`,
      action: 'Přihlásit se',
      closing: 'Pokud žádost není od vás, e-mail ignorujte. Odkaz nikomu nepřeposílejte.',
    },
    deletion: {
      subject: 'Smazání účtu Castle Visit Tracker',
      lead: `Tento odkaz otevře stránku, kde můžete svůj účet smazat. Platí ${MINUTES} minut.`,
      action: 'Přejít na stránku',
      closing: 'Pokud žádost není od vás, e-mail ignorujte. Nic se nesmaže.',
    },
  },
  linkPage: {
    title: 'Dokončete přihlášení',
    message: 'Odkaz funguje jen v zařízení, které o něj požádalo. Pokud jste u jiného, otevřete e-mail tam.',
    action: 'Otevřít aplikaci',
  },
  expired: {
    title: 'Odkaz už neplatí',
    message: `Odkaz funguje jednou a platí ${MINUTES} minut. Vraťte se na začátek a zkuste to znovu.`,
  },
  deletion: {
    title: 'Smazání účtu',
    what: 'Účet i s návštěvami, fotkami, seznamy a zápisy v návštěvní knize ihned odstraníme z našeho serveru. Nelze to vrátit. Každý váš telefon svou kopii smaže, jakmile bude mít aplikace připojení.',
    how: 'Nejdřív prokažte, že je účet váš, a to stejně, jako se přihlašujete. Před smazáním se ještě jednou zeptáme.',
    email: 'E-mailová adresa',
    sendLink: 'Poslat odkaz',
    continueWith: { google: 'Pokračovat přes Google', apple: 'Pokračovat přes Apple' },
    problem: {
      address: 'Na tuto adresu nelze e-mail poslat. Zkontrolujte, zda v ní není překlep.',
      later: 'E-mail teď nelze odeslat. Zkuste to za několik minut.',
      noAccount: 'Takový účet neexistuje. Pokud se přihlašujete jinak, zkuste ten způsob.',
    },
    sent: { title: 'Podívejte se do pošty', message: `Poslali jsme vám odkaz. Platí ${MINUTES} minut.` },
    question: 'Smazat tento účet?',
    subscription:
      'Smazáním účtu se předplatné neruší. Pokud není zrušené v App Storu nebo na Google Play, obchod vám ho bude dál účtovat.',
    confirm: 'Smazat vše',
    done: { title: 'Účet je smazán', message: 'Jeho data už na našem serveru nejsou.' },
  },
};

export const TEXTS: Record<Language, typeof en> = { en, cs };
