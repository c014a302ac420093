import { FlatList, StyleSheet, View } from 'react-native';
import { useTexts } from '@/hooks/useTexts';
import { useColors } from '@/theme/theme';
import { size } from '@/theme/tokens';
import { IconButton } from './Button';
import { Column, layout, Row } from './Layout';
import { Scroll } from './Scroll';
import { Text } from './Text';

/** A header, a body that scrolls unless it is a list, and the main actions within thumb's reach. */
export function Screen({
  title,
  subtitle,
  lead,
  onBack,
  actions,
  footer,
  scroll = true,
  children,
}) {
  const { t } = useTexts();
  const colors = useColors();
  return (
    <View style={[layout.grow, { backgroundColor: colors.page }]}>
      {title ? (
        <Row gap={12} style={[screenStyles.column, screenStyles.header]}>
          {onBack ? (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
          ) : (
            lead
          )}
          <View style={layout.grow}>
            {/* Font scaling is off, as in native headers, so that the buttons fit. */}
            <Text
              variant="title"
              level={1}
              numberOfLines={2}
              allowFontScaling={false}
              style={screenStyles.title}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" tone="muted" numberOfLines={1} allowFontScaling={false}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions && <Row>{actions}</Row>}
        </Row>
      ) : null}
      {scroll ? (
        <Scroll
          contentContainerStyle={[listStyle, screenStyles.loose, !title && screenStyles.headless]}
        >
          {children}
        </Scroll>
      ) : (
        <View style={layout.grow}>{children}</View>
      )}
      {footer ? (
        <View style={[screenStyles.footer, { borderColor: colors.hairline }]}>
          <Column gap={8} style={screenStyles.column}>
            {footer}
          </Column>
        </View>
      ) : null}
    </View>
  );
}

/** The body of a Screen that lists things, drawing only those near the viewport. */
export function ScreenList({ items, renderItem, header, empty, tight }) {
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <View style={!tight && screenStyles.item}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        header ? <Column style={!tight && screenStyles.listHeader}>{header}</Column> : null
      }
      ListEmptyComponent={empty ? <View style={screenStyles.fill}>{empty}</View> : null}
      contentContainerStyle={listStyle}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
    />
  );
}

export const screenStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: size.gutter,
  },
  header: { minHeight: 68, paddingVertical: 8 },
  title: { lineHeight: 26 },
  body: { flexGrow: 1, paddingTop: 4, paddingBottom: 16 },
  loose: { gap: 16 },
  headless: { paddingTop: 16 },
  fill: { flexGrow: 1 },
  item: { paddingBottom: 8 },
  listHeader: { paddingBottom: 12 },
  footer: { borderTopWidth: 1, paddingVertical: 12 },
});

export const listStyle = [screenStyles.column, screenStyles.body];
