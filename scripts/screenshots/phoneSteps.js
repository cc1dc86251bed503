export const tapTestId = (testId) => (preview) => preview.phone.getByTestId(testId).click()

export const tapLabel = (key) => (preview) => preview.tapPhone(preview.t(key))

export function expireSubscription({ evaluateEnvironment }) {
  return evaluateEnvironment(({ phone }) => phone.billing.setSubscription('expired'))
}
