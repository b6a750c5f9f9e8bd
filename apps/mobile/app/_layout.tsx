export { RootNavigator as default } from '../src/shell/navigation/root-navigator';
export { CrashScreen as ErrorBoundary } from '../src/shell/screens/crash-screen';
