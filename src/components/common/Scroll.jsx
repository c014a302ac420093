import { useState } from 'react';
import { ScrollView } from 'react-native';

/** A ScrollView that a keyboard can reach whenever there is something to scroll. */
export function Scroll(props) {
  const [frame, setFrame] = useState(0);
  const [content, setContent] = useState(0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={frame > 0 && content > frame + 1 ? 0 : undefined}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContent(height)}
      {...props}
    />
  );
}
