import { View } from 'react-native'

/** For clocks and keypads, which read from left to right in every language. */
export function LeftToRightView({ style, ...viewProps }) {
  return <View style={[style, LEFT_TO_RIGHT]} {...viewProps} />
}

const LEFT_TO_RIGHT = { direction: 'ltr' }
