import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { emitEvent, pressButton, typeText } from './support/events';
import { renderApp } from './support/renderApp';

/** Returns the picker's props. Android opens a dialog; iOS renders the picker inline. */
async function openTimePicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  await pressButton('Start time');
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

async function removeByAccessibilityAction(name) {
  const row = await screen.findByRole('button', { name });
  await emitEvent(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }),
  );
}

test("the platform's time picker sets the start time", async () => {
  await renderApp({ initialUrl: 'courselist://course/yoga/edit' });
  const picker = await openTimePicker();

  await emitEvent(() => picker.onValueChange({}, new Date(2027, 0, 1, 7, 5)));
  await pressButton('Save');

  const [courseDetails] = await screen.findAllByText(/07:05–08:05/);
  expect(courseDetails).toBeOnTheScreen();
});

test('Back saves a setting whose input still has the focus', async () => {
  await renderApp({ initialUrl: 'courselist://settings' });
  await typeText('Default recipient', 'club@example.org');

  await pressButton('Back');
  await pressButton('Settings');

  expect(await screen.findByDisplayValue('club@example.org')).toBeOnTheScreen();
});

test('the hardware back button cancels a dialog', async () => {
  await renderApp();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('End course');
  await screen.findByText('End this course?');

  const [, onBackPress] = addBackListener.mock.lastCall;
  await emitEvent(onBackPress);

  expect(screen.queryByText('End this course?')).not.toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('the "remove" accessibility action removes a participant', async () => {
  await renderApp();

  await removeByAccessibilityAction(/^Ann Lee/);

  await screen.findByText('1 participant');
  expect(screen.queryByText('Ann Lee')).not.toBeOnTheScreen();
});

test('screen readers announce a changed participant count', async () => {
  await renderApp();

  await removeByAccessibilityAction(/^Ann Lee/);

  const countText = await screen.findByText('1 participant');
  if (Platform.OS === 'ios') {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 participant');
  } else {
    expect(countText).toHaveProp('accessibilityLiveRegion', 'polite');
  }
});
