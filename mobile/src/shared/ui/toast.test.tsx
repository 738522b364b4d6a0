import { act, render, screen } from '@testing-library/react-native';
import { Keyboard, StyleSheet } from 'react-native';

import { showToast, ToastHost } from './toast';

/** Shows a toast, and returns the views that contain it. */
async function renderToastAncestors() {
  await render(<ToastHost />);
  await act(() => showToast('Saved'));
  const ancestors = [];
  for (let view = screen.getByText('Saved').parent; view; view = view.parent) ancestors.push(view);
  return ancestors;
}

it.each([
  [false, 'bottom'],
  [true, 'top'],
])('with a visible keyboard %p appears at the %s', async (isVisible, expectedEdge) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(isVisible);
  const styles = (await renderToastAncestors()).map(({ props }) => StyleSheet.flatten(props.style));

  expect(styles).toContainEqual(expect.objectContaining({ [expectedEdge]: 76 }));
});

it('uses no window overlay, which would confine VoiceOver to the toast', async () => {
  const types = (await renderToastAncestors()).map(({ type }) => type);

  expect(types).not.toContain('RNSFullWindowOverlay');
});
