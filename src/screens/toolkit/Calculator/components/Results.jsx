import { Inline, Panel, Stack, Text } from '../../../../ui'

const NO_RESULT = 'Fix the marked field to see a result.'

export function Results ({ results }) {
  return (
    <Panel testID="results">
      {results
        ? results.map(({ label, text, detail }, index) => (
            <Stack key={label} gap={0} accessible>
              <Inline spread>
                <Text variant="labelLarge" muted>{label}</Text>
                <Text variant={index === 0 ? 'headlineMedium' : 'titleLarge'}>{text}</Text>
              </Inline>
              {detail && <Text variant="bodyMedium" muted>{detail}</Text>}
            </Stack>
          ))
        : <Text muted>{NO_RESULT}</Text>}
    </Panel>
  )
}

export function ResultLine ({ results }) {
  return <Text variant="titleMedium">{results ? results.slice(0, 2).map(({ label, text }) => `${label}: ${text}`).join(' · ') : NO_RESULT}</Text>
}
