export const welcome = {
  headline: 'Find your\nstage.',
  pitch: 'Musicians, venues, rooms and gear, all in one free place.',
  email: 'Continue with e-mail',
  help: "Can't get in? Write to {{address}}",
  consent:
    'By continuing you confirm that you are 16 or older and accept the <terms>Terms</terms> and the <privacy>Privacy notice</privacy>.',
} as const;
