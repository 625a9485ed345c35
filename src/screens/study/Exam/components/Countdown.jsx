import { formatClock } from '../../../../tools/format'
import { secondsLeft } from '../../../../tools/study/exam'
import { Icon, Inline, Text, useNow } from '../../../../ui'
import { useExpiry } from '../../components/useExpiry'

const LAST_MINUTES_SECONDS = 5 * 60

// Its own component, so that each second renders only this.
export function Countdown ({ exam }) {
  const now = useNow(1000)
  useExpiry(exam, now)
  const seconds = exam.durationSec === null ? null : secondsLeft(exam, now)
  const color = seconds !== null && seconds <= LAST_MINUTES_SECONDS ? 'error' : 'onSurfaceVariant'
  return (
    <Inline gap={0.5} role="timer">
      <Icon name={seconds === null ? 'timer-off-outline' : 'timer-outline'} size={20} color={color} />
      <Text variant="monoBold" color={color}>{seconds === null ? 'Untimed' : `${formatClock(seconds)} left`}</Text>
    </Inline>
  )
}
