export const social = {
  continueWith: 'Continue with {{provider}}',
  loadFailed: 'The other ways to sign in did not load.',
  instagramNote: 'Instagram admits Business and Creator accounts only.',
  noEmail: {
    title: 'No e-mail address',
    message:
      '{{provider}} did not give us an e-mail address. If you already have a Tarima account, sign in to it and link {{provider}} in Settings. Otherwise go on, and add an address whenever you like.',
  },
  match: {
    title: 'Link to your account?',
    byPassword:
      '{{email}} already has a Tarima account. Enter its password to link {{provider}} to it.',
    needsCode:
      '{{email}} already has a Tarima account. To link {{provider}} to it, we will e-mail you a code.',
    byCode: 'Enter the code that we sent to {{email}}.',
    useCode: 'E-mail me a code instead',
  },
  link: 'Link',
  unlink: 'Unlink',
  linked: 'Linked',
  notLinked: 'Not linked',
  nowLinked: 'You can now sign in with {{provider}}',
  unlinkTitle: 'Unlink {{provider}}?',
  unlinkMessage: 'You will no longer be able to sign in with it.',
} as const;
