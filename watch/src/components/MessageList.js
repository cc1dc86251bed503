import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Label } from './Label'
import { Paragraph } from './Paragraph'
import { ScrollList } from './ScrollList'
import { COLORS } from './theme'

/** A screen with an icon, a title and a message, followed by the rows in `children`. */
export function MessageList({
  icon,
  iconColor = COLORS.running,
  title,
  message,
  testID,
  children,
}) {
  const header = (
    <View style={styles.header}>
      <Icon name={icon} size={24} color={iconColor} />
      <Label isScalable role="heading" size={15} lineCount={3} style={styles.title}>
        {title}
      </Label>
      <Paragraph size={12}>{message}</Paragraph>
    </View>
  )
  return (
    <ScrollList testID={testID} header={header}>
      {children}
    </ScrollList>
  )
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: 10, paddingBottom: 2 },
  title: { paddingHorizontal: 24 },
})
