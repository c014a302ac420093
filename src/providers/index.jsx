// Hermes has no Intl.PluralRules, and i18next needs it.
import 'intl-pluralrules';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { DeviceProvider } from './DeviceProvider';
import { DialogProvider } from './DialogProvider';
import { DisplayProvider } from './DisplayProvider';

function ChosenDisplay({ children }) {
  const { appearance, language } = useSettings();
  return (
    <DisplayProvider appearance={appearance} language={language}>
      {children}
    </DisplayProvider>
  );
}

export function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <DeviceProvider>
        <ChosenDisplay>
          <DialogProvider>{children}</DialogProvider>
        </ChosenDisplay>
      </DeviceProvider>
    </GestureHandlerRootView>
  );
}
