import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { store } from '@/appStore';
import { Appearance } from '@/screens/shell/Appearance';
import { Crashed } from '@/screens/shell/FallbackScreens';
import { Shell } from '@/screens/shell/Shell';

export const unstable_settings = { anchor: '(tabs)' };

const withProviders = (screen: ReactNode) => (
  <Provider store={store}>
    <Appearance>{screen}</Appearance>
  </Provider>
);

export const ErrorBoundary = (props: ErrorBoundaryProps) => withProviders(<Crashed {...props} />);

export default function Root() {
  return withProviders(<Shell />);
}
