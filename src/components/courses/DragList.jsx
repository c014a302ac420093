import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { FadeIn } from '@/components/common/FadeIn';
import { layout } from '@/components/common/Layout';
import { listStyle, screenStyles } from '@/components/common/Screen';
import { haptics } from '@/services/haptics';
import { holdScrollingWhile } from '@/services/shell';

// The library's own spring takes over a second to rest, and the new order is saved only then.
const QUICK_SETTLE = { damping: 40, mass: 0.3, stiffness: 900, energyThreshold: 1e-4 };

const IN_BROWSER = Platform.select({
  web: {
    // The drag must begin before the list's own gesture, which would cancel it.
    activationDistance: 1,
    // Rows are then measured from the top of the list, as on a phone, however far it is scrolled.
    style: { position: 'static', transform: 'none' },
  },
  default: {},
});

/** A list whose rows are reordered by a long press. `renderItem` gets the `drag` that lifts one. */
export function DragList({ items, header, renderItem, onMove }) {
  const dragging = useRef(false);
  useEffect(() => holdScrollingWhile(() => dragging.current), []);

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      containerStyle={layout.grow}
      style={[layout.grow, IN_BROWSER.style]}
      contentContainerStyle={listStyle}
      animationConfig={QUICK_SETTLE}
      activationDistance={IN_BROWSER.activationDistance}
      onDragBegin={() => {
        dragging.current = true;
        haptics.lift();
      }}
      onDragEnd={({ from, to }) => {
        dragging.current = false;
        if (from !== to) onMove(from, to);
      }}
      renderItem={({ item, getIndex, drag, isActive }) => (
        <ScaleDecorator activeScale={1.03}>
          <FadeIn index={getIndex() ?? 0}>
            <View style={screenStyles.item}>{renderItem({ item, drag, isActive })}</View>
          </FadeIn>
        </ScaleDecorator>
      )}
    />
  );
}
