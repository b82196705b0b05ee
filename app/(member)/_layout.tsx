export { MemberNavigator as default } from '@/components/shell/member-navigator';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
