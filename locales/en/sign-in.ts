export const signIn = {
  mode: 'New or returning',
  signUp: {
    tab: 'Sign up',
    title: 'Take the stage',
    lead: 'One account for your band, your venue and all else that you do.',
    submit: 'Create account',
  },
  signIn: {
    tab: 'Sign in',
    title: 'Welcome back',
    lead: 'Pick up where you left off.',
    submit: 'Sign in',
  },
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{min}} characters',
  forgot: 'Forgot your password?',
  code: 'Code',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way',
  reset: {
    title: 'Reset your password',
    lead: 'We will e-mail you a code to choose a new one.',
    send: 'Send code',
    sentTitle: 'Check your inbox',
    sentLead:
      'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
    submit: 'Save and sign in',
  },
} as const;
