import { TextInput } from 'react-native';

// @gorhom/bottom-sheet calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// A browser scrolls a clipping view to reveal a focused input, which displaces an opening sheet.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
