import { AppBar, EmptyState, Screen } from '../ui'

export function FailureScreen ({ message, onRetry }) {
  return (
    <>
      <AppBar title="Ham Radio Toolkit" />
      <Screen>
        <EmptyState icon="alert-circle-outline" title="Something went wrong" message={`${message}\n\nWhat you saved is still on this phone.`} action={{ label: 'Try again', onPress: onRetry }} />
      </Screen>
    </>
  )
}
