import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTexts } from '@/hooks/useTexts';
import { makeStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Button, ButtonRow } from './Button';
import { IconBox } from './Icon';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Scroll } from './Scroll';
import { Text } from './Text';

/** Shown through `useAsk`. With `mustAnswer` it has no Cancel and cannot be dismissed. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  content,
  actions = [],
  mustAnswer,
  onAnswer,
}) {
  const { t } = useTexts();
  const styles = useStyles();
  const cancel = mustAnswer
    ? []
    : [{ id: null, label: t(actions.length > 0 ? 'common.cancel' : 'common.close') }];
  const stacked = actions.length + cancel.length > 2;
  const buttons = (stacked ? [...actions, ...cancel] : [...cancel, ...actions]).map(
    ({ id, ...button }) => (
      <Button key={button.label} grow={!stacked} onPress={() => onAnswer(id)} {...button} />
    ),
  );

  return (
    <Overlay label={title} onDismiss={() => mustAnswer || onAnswer(null)}>
      <SafeAreaView style={styles.scrim}>
        <View style={styles.box}>
          <Scroll style={styles.words} contentContainerStyle={styles.content}>
            {icon && (
              <View style={styles.icon}>
                <IconBox name={icon} tone={tone} />
              </View>
            )}
            <Column gap={8}>
              <Text variant="title" level={2} center>
                {title}
              </Text>
              {message ? (
                <Text tone="muted" center selectable>
                  {message}
                </Text>
              ) : null}
            </Column>
            {content}
          </Scroll>
          <Column gap={8} style={styles.buttons}>
            {stacked ? buttons : <ButtonRow wrapReverse>{buttons}</ButtonRow>}
          </Column>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    backgroundColor: colors.scrim,
  },
  box: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.dialog,
    borderColor: colors.neutral.border,
    backgroundColor: colors.surface,
  },
  content: { gap: 16, paddingHorizontal: 20, paddingTop: 24, paddingBottom: 4 },
  words: { flexGrow: 0, borderRadius: radius.dialog, outlineOffset: -2 },
  buttons: { padding: 20, paddingTop: 12 },
  icon: { alignItems: 'center' },
}));
