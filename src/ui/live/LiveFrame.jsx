import { formatLocalTime } from '../../tools/format'
import { Button } from '../controls/Button'
import { Text } from '../display/Text'
import { EmptyState } from '../feedback/EmptyState'
import { Notice } from '../feedback/Notice'
import { Loading } from '../feedback/WhenReady'
import { Inline, Stack } from '../layout/Boxes'

const CAUSES = {
  timeout: source => `${source} did not answer within 10 seconds.`,
  unavailable: source => `${source} is not available.`
}

const causeOf = ({ failure, source }) => [CAUSES[failure?.kind]?.(source), failure?.detail].filter(Boolean).join(' ')

function Stamp ({ live: { payload, fetchedAt, credit, failure, isLoading, refresh } }) {
  if (!payload) return <Text variant="bodySmall" muted>{credit}</Text>
  return (
    <Inline spread style={STYLES.stamp}>
      <Stack gap={0} style={STYLES.words}>
        <Text variant="bodySmall" muted>Last updated {formatLocalTime(fetchedAt)} local</Text>
        <Text variant="bodySmall" muted>{credit}</Text>
      </Stack>
      <Button kind="text" icon="refresh" label={failure ? 'Retry' : 'Refresh'} busy={isLoading} onPress={refresh} />
    </Inline>
  )
}

// What every live screen shows around its data: the banner, the time, the credit and retry. `live` is what useLive gives,
// and `children(payload)` draws the data, if there is any. Above a list, give no children. `refusalAction` is
// { label, onPress }, the way on when a sign-in is refused.
export function LiveFrame ({ live, refusalAction, children }) {
  const { payload, failure, isLoading, refresh } = live
  const isRefused = failure?.kind === 'refused'
  const showsSaved = Boolean(payload && failure) && failure.kind !== 'canceled'
  const cause = causeOf(live)
  return (
    <Stack gap={1.5}>
      {isRefused && <Notice tone="bad" action={refusalAction}>Sign-in refused by lookup service</Notice>}
      {showsSaved && <Notice tone="caution" icon="cloud-off-outline">Offline – showing saved data</Notice>}
      {(isRefused || showsSaved) && cause !== '' && <Text variant="bodySmall" muted>{cause}</Text>}
      {payload && children?.(payload)}
      {!payload && isLoading && <Loading />}
      {!payload && !isLoading && !isRefused && (
        <EmptyState icon="cloud-off-outline" title="No saved data yet – connect to load" message={cause} action={{ label: 'Retry', onPress: refresh }} />
      )}
      <Stamp live={live} />
    </Stack>
  )
}

const STYLES = { stamp: { justifyContent: 'flex-end' }, words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } }
