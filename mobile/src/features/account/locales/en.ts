export const en = {
  guest: {
    title: 'Keep your diary safe',
    message:
      'A free account backs up your visits and brings them to your other devices. Those on this phone come with you.',
    action: 'Sign in',
  },
  refused: {
    title: 'Your sign-in has ended',
    message: 'Your diary is still on this phone. Sign in to the same account to go on backing it up.',
    action: 'Sign in again',
  },
  provider: { email: 'E-mail account', google: 'Google account', apple: 'Apple account' },
  language: 'Language',
  transfer: { title: 'Your data', import: 'Import visits', export: 'Export the diary' },
  links: {
    title: 'More',
    blocked: 'Blocked people',
    sources: 'Sources and licences',
    terms: 'Terms of use',
    privacy: 'Privacy',
  },
  name: {
    change: 'Change your name',
    label: 'Display name',
    about: 'Others see it beside your entries in the visitors’ book and on your public lists.',
    invalid: 'Use up to {{max}} characters, with at least one letter or digit.',
    offensive: 'Anyone can see your name, so please leave out offensive words.',
  },
  signIn: {
    title: 'Sign in',
    email: 'E-mail address',
    emailInvalid: 'Enter an address such as eva@example.org.',
    sendLink: 'Send me a link',
    or: 'or',
    continueWith: { google: 'Continue with Google', apple: 'Continue with Apple' },
    consent: 'By signing in you accept the terms of use.',
    sentTitle: 'Check your mail',
    sentMessage:
      'We sent a link to {{email}}. Open it on this device within {{minutes}} minutes. If it does not come, look in your spam folder.',
    sendAgain: 'Send it again',
    otherWay: 'Use another address or method',
    finishing: 'Signing you in…',
    done: 'You are signed in',
    failure: {
      bad_proof: 'This link has expired, was used already, or is for another device. Ask for a new one.',
      other_device:
        'A link works once, and only on the device that asked for it. Open it there, or ask for a new one here.',
      provider_failed: 'The sign-in could not be confirmed. Try again, or use your e-mail address.',
      mail_failed: 'We could not send the mail. Try again in a moment.',
      mail_refused: 'This address does not accept mail. Check its spelling.',
    },
  },
  otherAccount: {
    title: 'This phone is already signed in',
    link: 'If the link that you opened is for another account, you can switch to it.',
    stay: 'Keep this account',
    switch: 'Switch account',
    unsent:
      'You are signing in to another account. What is not backed up belongs to {{account}}. It stays on this phone, out of sight, until you sign in to that account here again.',
    anyway: 'Switch anyway',
  },
  signOut: {
    action: 'Sign out',
    unsentTitle_one: '{{count, number}} change is not backed up',
    unsentTitle_other: '{{count, number}} changes are not backed up',
    unsentMessage:
      'What is not backed up stays on this phone, and is sent when you next sign in to this account here. It is lost if you remove the app before then.',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
    done: 'You are signed out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your visits, photos, lists and visitors’ book entries are removed at once, from our server and from this phone. Your other devices erase them when they next connect. This cannot be undone; to keep a copy, export the diary first.',
    subscription:
      'Deleting the account does not cancel your subscription. Unless you have cancelled it in the App Store or Google Play, the store goes on billing you.',
    confirm: 'Delete everything',
    done: 'Your account is deleted',
    unconfirmed: 'The deletion was not confirmed, so your account may still exist.',
  },
  deleted: {
    title: 'Your account was deleted',
    earlierTitle: 'An earlier account was deleted',
    message:
      'Its visits, photos and lists are now gone from this phone too. Any visit recorded here after the deletion is still in the diary.',
    understood: 'OK',
  },
};
