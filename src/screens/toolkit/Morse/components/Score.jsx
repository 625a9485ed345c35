import { Text as InlineText } from 'react-native'
import { useStyles } from '../../../../styles'
import { formatPercent } from '../../../../tools/format'
import { Fact, Inline, Panel, Text } from '../../../../ui'

const accuracy = ({ correct, outOf }) => outOf ? formatPercent(correct / outOf) : '–'

function verdictOf ({ marks, correct, outOf }) {
  const missed = marks.filter(({ isMissed }) => isMissed).map(({ character }) => character)
  if (missed.length > 0) return `Missed: ${missed.join(' ')}`
  return correct < outOf ? 'All there, but you typed more than was sent' : 'Solid copy'
}

function promptOf (isAwaitingCopy, isPlaying) {
  if (!isAwaitingCopy) return 'Press Play and listen.'
  return isPlaying ? 'Sending…' : 'Type your copy, then check it.'
}

// Keeps one height throughout, so that the field below it stays under the thumb.
export function Score ({ grade, total, isAwaitingCopy, isPlaying }) {
  const styles = useStyles(stylesFor)
  const verdictColor = grade && (grade.correct === grade.outOf ? 'allowed' : 'error')
  return (
    <Panel gap={0.5}>
      {grade
        ? (
            <Text testID="sent" variant="monoLarge">
              {grade.marks.map(({ character, isMissed }, index) => isMissed ? <InlineText key={index} style={styles.missed}>{character}</InlineText> : character)}
            </Text>
          )
        : <Text aria-hidden variant="monoLarge" muted>· · ·</Text>}
      <Text aria-live={grade ? 'polite' : undefined} muted color={verdictColor}>{grade ? verdictOf(grade) : promptOf(isAwaitingCopy, isPlaying)}</Text>
      <Inline>
        <Fact label="This one" value={grade ? accuracy(grade) : '–'} />
        <Fact label="Accuracy so far" value={accuracy(total)} />
      </Inline>
    </Panel>
  )
}

const stylesFor = ({ colors }) => ({ missed: { color: colors.error, textDecorationLine: 'underline' } })
