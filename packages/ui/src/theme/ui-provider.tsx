// Importing from a package's index would bundle all of its font files.
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const FONTS = {
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
  ...MaterialCommunityIcons.font,
};

interface UiProviderProps {
  /** Called when font loading has ended and `children` are rendered. */
  onReady?: () => void;
  children: ReactNode;
}

export function UiProvider({ onReady, children }: UiProviderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app stays usable in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <KeyboardProvider>{children}</KeyboardProvider>
    </SafeAreaProvider>
  );
}
