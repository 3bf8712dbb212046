import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { create } from 'zustand';

export type Routes = {
  Home: undefined;
  JobDetail: { jobId: string };
  Deploy: { projectId: string };
  FileHistory: { projectId: string; path: string };
  RecentlyDeleted: { projectId: string };
  Licences: undefined;
};

export type Tab = 'Projects' | 'Jobs' | 'Library' | 'Settings';

export const navigationRef = createNavigationContainerRef<Routes>();

export const useTab = create<Tab>(() => 'Projects');

export function navigate<Name extends keyof Routes>(name: Name, params: Routes[Name]): void {
  if (!navigationRef.isReady()) return;
  void KeyboardController.dismiss();
  const showing = navigationRef.getCurrentRoute()?.name === name;
  navigationRef.dispatch((showing ? StackActions.replace : StackActions.push)(name, params));
}

export function goBack(): void {
  if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
}

/** Shows a tab, leaving any screens that were pushed over the tabs. */
export function showTab(tab: Tab): void {
  if (tab !== useTab.getState()) void KeyboardController.dismiss();
  useTab.setState(tab, true);
  if (navigationRef.isReady() && navigationRef.canGoBack())
    navigationRef.dispatch(StackActions.popToTop());
}
