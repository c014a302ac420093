import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { layout, Row } from '@/components/common/Layout';
import { ScreenList } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useTexts } from '@/hooks/useTexts';
import { useTextScale } from '@/hooks/useTextScale';
import { makeStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';

const CELL = 44;
const NAME = 104;

function Line({ name, cells, total, variant = 'label', style }) {
  const styles = useStyles();
  const width = CELL * useTextScale();
  return (
    <Row gap={0} style={[styles.line, style]}>
      <Text variant={variant} style={layout.grow}>
        {name}
      </Text>
      {[
        ...cells,
        <Text key="total" variant={variant}>
          {total}
        </Text>,
      ].map((cell, index) => (
        <View key={index} style={[styles.cell, { width }]}>
          {cell}
        </View>
      ))}
    </Row>
  );
}

/** People by date, under `header`. It shows as many dates as fit, so the names stay in view. */
export function AttendanceTable({ attendance: { dates, people, total }, header, empty }) {
  const { t, day } = useTexts();
  const styles = useStyles();
  const scale = useTextScale();
  const [width, setWidth] = useState(0);
  const [lastShown, setLastShown] = useState(null);
  const fitting = Math.max(1, Math.floor((width - NAME) / (CELL * scale)) - 1);
  const end = Math.max(
    dates.findIndex(({ date }) => date === lastShown) + 1 || dates.length,
    Math.min(fitting, dates.length),
  );
  const start = Math.max(0, end - fitting);
  const page = dates.slice(start, end);

  const head = dates.length > 0 && (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Row style={[styles.line, styles.top]}>
        <Text variant="heading" level={2} style={layout.grow}>
          {t('common.people', { count: people.length })}
        </Text>
        <IconButton
          plain
          icon="chevron-left"
          label={t('attendance.earlier')}
          disabled={start === 0}
          onPress={() => setLastShown(dates[start - 1].date)}
        />
        <IconButton
          plain
          icon="chevron-right"
          label={t('attendance.later')}
          disabled={end === dates.length}
          onPress={() => setLastShown(dates[end + fitting - 1]?.date)}
        />
      </Row>
      <Line
        variant="caption"
        style={styles.shaded}
        name={t('attendance.person')}
        total={t('attendance.total')}
        cells={page.map(({ date }) => (
          <Text key={date} variant="caption" tone="muted" center>
            {day(date, 'short').replace(/\s/, '\n')}
          </Text>
        ))}
      />
    </View>
  );

  function mark(person, date) {
    const came = person.dates.has(date);
    const label = t(came ? 'attendance.present' : 'attendance.absent', {
      date: day(date, 'short'),
    });
    return (
      <View accessible role="img" aria-label={label}>
        <Icon name={came ? 'check' : 'minus'} size={came ? 18 : 12} tone={came && 'success'} />
      </View>
    );
  }

  const line = (person) =>
    person.dates ? (
      <Line
        name={person.name || t('person.unnamed')}
        total={person.total}
        cells={page.map(({ date }) => mark(person, date))}
      />
    ) : (
      <Line
        style={[styles.shaded, styles.bottom]}
        name={t('attendance.total')}
        total={total}
        cells={page.map(({ date, count }) => (
          <Text key={date} variant="label">
            {count}
          </Text>
        ))}
      />
    );

  return (
    <ScreenList
      tight
      items={head ? [...people, { id: 'totals' }] : []}
      renderItem={line}
      empty={empty}
      header={
        <>
          {header}
          {head}
        </>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    minHeight: 44,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 4,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  shaded: { backgroundColor: colors.raised },
  cell: { alignItems: 'center' },
}));
