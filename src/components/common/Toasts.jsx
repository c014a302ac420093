import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout, Row } from './Layout';
import { SpokenText } from './Text';

export const LONG_TOAST_MS = 6000;
const TALLEST_FOOTER = 144;

export function showToast({ text, failed, action }) {
  const visibilityTime = failed || action ? LONG_TOAST_MS : 2500;
  Toast.show({ type: 'note', text1: text, props: { failed, action }, visibilityTime });
}

export function hideToast() {
  Toast.hide();
}

function Note({ text, failed, action }) {
  const styles = useStyles();
  function act() {
    hideToast();
    action.onPress();
  }
  return (
    <Row gap={12} style={styles.note}>
      <Icon name={failed ? 'alert-circle' : 'check-circle'} tone={failed ? 'warning' : 'success'} />
      <SpokenText urgent={failed} variant="label" style={layout.shrink}>
        {text}
      </SpokenText>
      {action && <Button compact kind="quiet" label={action.label} onPress={act} />}
    </Row>
  );
}

const config = {
  note: ({ isVisible, text1, props }) => (isVisible ? <Note text={text1} {...props} /> : null),
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + TALLEST_FOOTER}
      swipeable={false}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  note: {
    maxWidth: '92%',
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px -12px ${colors.scrim}`,
  },
}));
