export const en = {
  open: 'Report or block {{name}}',
  title: 'Report or block',
  why: 'What is wrong with it?',
  reason: { offensive: 'Offensive', spam: 'Spam', personal: 'Personal data', other: 'Something else' },
  send: 'Send report',
  reported: 'Reported. You will no longer see it.',
  block: 'Block {{name}}',
  blockHint:
    'You will see none of their entries or lists. They are not told, and you can undo it in Account.',
  blocked: '{{name}} is blocked',
  blockedPeople: 'Blocked people',
  nobody: 'You have blocked nobody',
  nobodyHint: 'To block someone, tap the flag on their entry or public list.',
  unblock: 'Unblock',
  unblockName: 'Unblock {{name}}',
  needsAccount: 'Blocking needs an account',
  signIn: 'Sign in',
};
