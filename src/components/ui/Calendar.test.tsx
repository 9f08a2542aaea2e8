import { render, screen, userEvent } from '@testing-library/react-native';

import { Calendar } from './Calendar';

it("ignores a press on the phone's date when it is before minDate", async () => {
  jest.setSystemTime(new Date(2027, 0, 12, 12));
  const onDatePress = jest.fn();
  render(
    <Calendar
      initialDate="2027-01-13"
      minDate="2027-01-13"
      selection={null}
      onDatePress={onDatePress}
    />,
  );

  await userEvent.press(screen.getByText('12'));
  await userEvent.press(screen.getByText('13'));

  expect(onDatePress.mock.calls).toEqual([['2027-01-13']]);
});
