import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastProvider } from '@/context/ToastContext';

import { AndroidTimePicker, IosTimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const pickerProps = {
  label: 'Closes',
  value: '11:15:00',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const PICKED_DATE = new Date(2001, 0, 10, 13, 5);

beforeEach(() => jest.clearAllMocks());

describe('AndroidTimePicker', () => {
  it('opens at the current value', () => {
    render(<AndroidTimePicker {...pickerProps} />);

    expect(openDialog.mock.lastCall[0].value).toEqual(new Date(2001, 0, 10, 11, 15));
  });

  it('confirms the picked time of day', () => {
    render(<AndroidTimePicker {...pickerProps} />);

    openDialog.mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(pickerProps.onConfirm).toHaveBeenCalledWith('13:05:00');
  });

  it('does not reopen the dialog on a re-render', () => {
    render(<AndroidTimePicker {...pickerProps} />);

    screen.rerender(<AndroidTimePicker {...pickerProps} onConfirm={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

describe('IosTimePicker', () => {
  function SheetProviders({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <ToastProvider>
          <NavigationContainer>
            <SheetHost>{children}</SheetHost>
          </NavigationContainer>
        </ToastProvider>
      </GestureHandlerRootView>
    );
  }

  it('confirms the picked time of day', () => {
    render(<IosTimePicker {...pickerProps} />, { wrapper: SheetProviders });

    fireEvent(screen.UNSAFE_getByProps({ mode: 'time' }), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Set time' }));

    expect(pickerProps.onConfirm).toHaveBeenCalledWith('13:05:00');
  });
});
