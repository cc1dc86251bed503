const FREE_USER = { subscription: 'free' }

function openSettings({ phone }) {
  return phone.getByTestId('tab-settings').click()
}

async function openFromSettings(preview, testId) {
  await openSettings(preview)
  await preview.phone.getByTestId(testId).click()
}

function setStoreBehavior(preview, behavior) {
  return preview.evaluateEnvironment(
    ({ phone }, value) => phone.billing.setStoreBehavior(value),
    behavior,
  )
}

const onboardingScenes = [0, 1, 2, 3].map((slideIndex) => ({
  name: `onboarding-${slideIndex + 1}`,
  setup: { settings: { isOnboardingComplete: false } },
  async run({ t, tapPhone }) {
    for (let index = 0; index < slideIndex; index += 1) await tapPhone(t('onboarding.next'))
  },
}))

const settingsScenes = [
  { name: 'settings-trial', setup: { subscription: 'trial' }, run: openSettings },
  { name: 'settings-free', setup: FREE_USER, run: openSettings },
  { name: 'settings-expired', setup: { subscription: 'expired' }, run: openSettings },
  { name: 'settings-language', run: (preview) => openFromSettings(preview, 'setting-language') },
  {
    name: 'settings-season-start',
    run: (preview) => openFromSettings(preview, 'setting-seasonStartMonth'),
  },
  { name: 'settings-guide', run: (preview) => openFromSettings(preview, 'open-watch-guide') },
  {
    name: 'settings-guide-vibrations',
    async run(preview) {
      await openFromSettings(preview, 'open-watch-guide')
      await preview.phone
        .getByText(preview.t('guide.vibrations.kinds.pauseReminder'))
        .scrollIntoViewIfNeeded()
    },
  },
  ...['terms', 'privacy'].map((page) => ({
    name: `settings-${page}`,
    async run(preview) {
      await openSettings(preview)
      await preview.tapPhone(preview.t(`legal.${page}.title`))
    },
  })),
]

const openPaywall = (preview) => openFromSettings(preview, 'settings-subscribe')

const paywallScenes = [
  { name: 'paywall-trial', setup: FREE_USER, run: openPaywall },
  { name: 'paywall-expired', setup: { subscription: 'expired' }, run: openPaywall },
  ...['slow', 'offline'].map((behavior) => ({
    name: `paywall-plans-${behavior}`,
    setup: FREE_USER,
    async run(preview) {
      await setStoreBehavior(preview, behavior)
      await openPaywall(preview)
    },
  })),
  {
    name: 'paywall-purchase-slow',
    setup: FREE_USER,
    async run(preview) {
      await preview.evaluateEnvironment(({ phone }) => {
        phone.billing.purchase = () => new Promise(() => {})
      })
      await openPaywall(preview)
      await preview.phone.getByTestId('paywall-purchase').click()
      await preview.phone.getByText(preview.t('paywall.notices.slow')).waitFor()
    },
  },
  ...['pending', 'cancelled', 'refused'].map((behavior) => ({
    name: `paywall-purchase-${behavior}`,
    setup: FREE_USER,
    async run(preview) {
      await openPaywall(preview)
      await setStoreBehavior(preview, behavior)
      await preview.phone.getByTestId('paywall-purchase').click()
    },
  })),
  {
    name: 'paywall-nothing-to-restore',
    setup: FREE_USER,
    async run(preview) {
      await openPaywall(preview)
      await preview.tapPhone(preview.t('paywall.restore'))
    },
  },
  {
    name: 'paywall-prompt',
    setup: FREE_USER,
    async run({ watch, phone, longPress }) {
      await watch.getByTestId('watch-quick-match').click()
      await longPress(watch.getByTestId('watch-kickoff'))
      await watch.getByTestId('watch-team-home').click()
      await phone.getByTestId('dialog-confirm').waitFor()
    },
  },
]

export const scenes = [...onboardingScenes, ...settingsScenes, ...paywallScenes].map((scene) => ({
  device: 'phone',
  ...scene,
}))
