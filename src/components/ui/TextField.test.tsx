import { beforeEach, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { TextField } from './TextField';

const setSelection = jest.mocked(TextInput.prototype.setSelection);

beforeEach(() => {
  setSelection.mockClear();
});

it('selects the value of a selectTextOnFocus field on iOS, where a tap does not', () => {
  render(<TextField selectTextOnFocus label="Odometer" value="68,450" />);

  fireEvent(screen.getByLabelText('Odometer'), 'focus');

  expect(setSelection.mock.calls).toEqual(Platform.OS === 'ios' ? [[0, 6]] : []);
});

it('leaves the selection of any other field to the platform', () => {
  render(<TextField label="Vendor" value="Main Street Garage" />);

  fireEvent(screen.getByLabelText('Vendor'), 'focus');

  expect(setSelection).not.toHaveBeenCalled();
});
