import '@/locales/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';

import { OverlayProvider } from './Overlay';
import { Sheet } from './Sheet';
import { TextInput } from './TextInput';

/** Types `text` into an input whose state is outside its sheet. Returns the values it held. */
function listCommittedValues(text, transformText) {
  const onCommit = jest.fn();
  function Form() {
    const [value, setValue] = useState('12');
    return (
      <Sheet visible title="Price" onClose={() => undefined}>
        <Profiler id="input" onRender={onCommit}>
          <TextInput
            aria-label="Amount"
            value={value}
            onChangeText={(typed) => setValue(transformText(typed))}
          />
        </Profiler>
      </Sheet>
    );
  }
  render(<Form />, { wrapper: OverlayProvider });
  const input = screen.getByLabelText('Amount');
  const values = new Set();
  onCommit.mockImplementation(() => values.add(input.props.value));
  fireEvent.changeText(input, text);
  return [...values];
}

test('an input in a sheet holds the typed text until its new value arrives', () => {
  expect(listCommittedValues('12a', (typed) => typed.toUpperCase())).toEqual(['12a', '12A']);
});

test('an input in a sheet restores its value when the typed text is rejected', () => {
  expect(listCommittedValues('12a', () => '12')).toEqual(['12a', '12']);
});
