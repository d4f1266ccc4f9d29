import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { fonts } from '@/constants/theme';
import { useLaunch } from '@/hooks/runtime/use-launch';
import { ServicesContext } from '@/hooks/services';
import { reportError } from '@/libs/errors';

import { FailureScreen } from './failure-screen';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Feather.font,
};

const UNREADABLE = {
  title: 'Could not open your projects',
  message: 'Nothing was changed or deleted. Check that the device has free space, then retry.',
};

/** Keeps the splash up until the fonts and the database are ready. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { services, error, retry } = useLaunch();
  const isSettled = (hasFonts || fontError !== null) && (services !== undefined || error !== null);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  useEffect(() => {
    if (fontError) reportError(fontError);
  }, [fontError]);

  if (!isSettled) return null;
  if (!services) return <FailureScreen error={error} fallback={UNREADABLE} onRetry={retry} />;
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
