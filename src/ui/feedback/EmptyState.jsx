import { View } from 'react-native'
import { useStyles } from '../../styles'
import { Button } from '../controls/Button'
import { Icon } from '../display/Icon'
import { Text } from '../display/Text'

export function EmptyState ({ icon, title, message, action }) {
  const styles = useStyles(stylesFor)
  return (
    <View style={styles.empty}>
      {icon && <Icon name={icon} size={48} color="outline" />}
      <Text variant="titleLarge" style={styles.centered}>{title}</Text>
      {Boolean(message) && <Text variant="bodyMedium" muted style={styles.centered}>{message}</Text>}
      {action && <Button kind="tonal" {...action} />}
    </View>
  )
}

const stylesFor = ({ space }) => ({
  empty: { alignItems: 'center', gap: space(1.5), paddingHorizontal: space(3), paddingVertical: space(5) },
  centered: { textAlign: 'center' }
})
