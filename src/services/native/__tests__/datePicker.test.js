import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setPlatform } from '../../../../test/native/setPlatform';
import { createDatePicker } from '../datePicker';

const INITIAL_DATE = new Date('2027-01-10T12:00:00Z');
const CHOSEN_DATE = new Date('2026-12-24T12:00:00Z');

describe('Android', () => {
  const pickDate = answerDialog => {
    setPlatform('android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(answerDialog);
    return createDatePicker().pickDate({ value: INITIAL_DATE });
  };

  it('resolves to the chosen date', async () => {
    const date = await pickDate(dialog =>
      dialog.onValueChange({}, CHOSEN_DATE),
    );
    expect(date).toEqual(CHOSEN_DATE);
  });

  it('resolves to null after a dismissal', async () => {
    expect(await pickDate(dialog => dialog.onDismiss())).toBeNull();
  });
});

describe('iOS', () => {
  const pickDate = buttonName => {
    setPlatform('ios');
    const picker = createDatePicker();
    let result;
    render(<picker.Host />);
    act(() => {
      result = picker.pickDate({ value: INITIAL_DATE });
    });
    fireEvent(screen.getByTestId('date-picker-wheels'), 'change', {
      nativeEvent: { timestamp: CHOSEN_DATE.getTime() },
    });
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    return result;
  };

  it('resolves to the date on the wheels after Done', async () => {
    expect(await pickDate('Done')).toEqual(CHOSEN_DATE);
  });

  it('resolves to null after Cancel', async () => {
    expect(await pickDate('Cancel')).toBeNull();
  });
});
