import { charactersAddedIn, charactersUpTo, LAST_LESSON } from '../../../../tools/morse/drills'
import { patternOf } from '../../../../tools/morse/timing'
import { Button, Chip, Inline, Section, Text } from '../../../../ui'

export function Lesson ({ lesson, onChange, onHear }) {
  const newest = charactersAddedIn(lesson)
  return (
    <Section title={`Lesson ${lesson} of ${LAST_LESSON}`}>
      {lesson > 1 && <Text variant="mono">{charactersUpTo(lesson).join(' ')}</Text>}
      <Text variant="bodyMedium" muted>Tap one to hear it.{lesson < LAST_LESSON && ' Add more once you copy 90%.'}</Text>
      <Inline>
        {newest.map(character => (
          <Chip key={character} role="button" icon="volume-high" label={`${character}  ${patternOf(character)}`} aria-label={`Hear ${character}`} onPress={() => onHear(character)} />
        ))}
      </Inline>
      <Inline>
        {lesson < LAST_LESSON && <Button kind="tonal" label={`Add ${charactersAddedIn(lesson + 1).join(' and ')}`} onPress={() => onChange(lesson + 1)} />}
        {lesson > 1 && <Button kind="text" label={`Remove ${newest.join(' and ')}`} onPress={() => onChange(lesson - 1)} />}
      </Inline>
    </Section>
  )
}
