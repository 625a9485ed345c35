import { Text as InlineText } from 'react-native'
import { useStyles } from '../../styles'
import { markHits } from '../../tools/search'
import { Text } from './Text'

export function MarkedText ({ text, terms = [], ...props }) {
  const styles = useStyles(stylesFor)
  return (
    <Text {...props}>
      {markHits(text, terms).map((run, index) => run.hit ? <InlineText key={index} testID="search-hit" style={styles.hit}>{run.text}</InlineText> : run.text)}
    </Text>
  )
}

const stylesFor = ({ colors }) => ({ hit: { backgroundColor: colors.searchHit, color: colors.onSearchHit } })
