// The five tabs.
export { TabNavigator as default } from '@/components/shell/TabNavigator';
