import { render, screen } from '@testing-library/react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Toast from 'react-native-toast-message'

import { ToastHost } from './ToastHost'

test('shows toasts above an open keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }))
  render(<ToastHost />)
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(316)
})
