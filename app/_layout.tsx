export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';
export { RootNavigator as default } from '@/components/shell/root-navigator';
