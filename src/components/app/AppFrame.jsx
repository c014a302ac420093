import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/common/Banner';
import { layout } from '@/components/common/Layout';
import { useTexts } from '@/hooks/useTexts';
import { makeStyles } from '@/theme/theme';

/** Keeps every screen clear of the system bars and the keyboard, under the failed-save banner. */
export function AppFrame({ unsaved, children }) {
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView role="main" style={layout.grow}>
        {unsaved && (
          <View style={styles.banner}>
            <Banner icon="hard-drive" title={t('app.unsaved')} message={t('app.unsavedBody')} />
          </View>
        )}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  banner: { paddingHorizontal: 16, paddingTop: 8 },
}));
