import { useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Text } from '@/components/common/Text';
import { useTexts } from '@/hooks/useTexts';
import { makeStyles, useColors } from '@/theme/theme';
import { radius } from '@/theme/tokens';

/** Swiping left, or tabbing to it, uncovers "Remove". `onSwiped` is told while it is uncovered. */
export function SwipeToRemove({ onRemove, onSwiped, children }) {
  const { t } = useTexts();
  const styles = useStyles();
  const color = useColors().onDestroy;
  const swipeable = useRef(null);
  const label = t('person.remove');

  const action = () => (
    <Tap
      label={label}
      onPress={onRemove}
      onFocus={() => swipeable.current?.openRight()}
      onBlur={() => swipeable.current?.close()}
      style={styles.action}
    >
      <Icon name="trash-2" size={18} color={color} />
      <Text variant="caption" style={{ color }}>
        {label}
      </Text>
    </Tap>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={action}
      onSwipeableOpenStartDrag={() => onSwiped(true)}
      onSwipeableClose={() => onSwiped(false)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles((colors) => ({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 88,
    marginLeft: 8,
    paddingHorizontal: 12,
    borderRadius: radius.card,
    backgroundColor: colors.destroy,
    outlineOffset: -3,
  },
}));
