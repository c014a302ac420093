import { IconButton } from '@/components/common/Button';
import { useTexts } from '@/hooks/useTexts';

/** Reordering without dragging. */
export function MoveButtons({ name, index, total, onMove }) {
  const { t } = useTexts();
  return [
    { icon: 'arrow-up', label: t('courses.moveUp', { name }), to: index - 1 },
    { icon: 'arrow-down', label: t('courses.moveDown', { name }), to: index + 1 },
  ].map(({ to, ...button }) => (
    <IconButton
      key={button.icon}
      plain
      disabled={to < 0 || to >= total}
      onPress={() => onMove(index, to)}
      {...button}
    />
  ));
}
