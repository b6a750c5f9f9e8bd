export { TabNavigator as default } from '../../../src/shell/navigation/tab-navigator';
