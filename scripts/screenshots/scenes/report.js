import {
  ABANDONED_MATCH,
  LONGEST_MATCH,
  NORMAL_MATCH,
  UNRECORDED_MATCH,
} from '../../../test/reportMatches'
import { expireSubscription, tapTestId } from '../phoneSteps'

const openPreviewStep = tapTestId('preview-report')

function typeVenue(text) {
  return ({ phone, t }) => phone.getByRole('textbox', { name: t('report.fields.venue') }).fill(text)
}

function failPrinting({ evaluateEnvironment }) {
  return evaluateEnvironment(({ phone }) => {
    phone.print.isFailing = true
  })
}

function createScene(name, match, ...steps) {
  return {
    name: `report-${name}`,
    device: 'phone',
    setup: { matches: [match] },
    async run(preview) {
      for (const runStep of [tapTestId(`match-${match.id}`), tapTestId('open-report'), ...steps]) {
        await runStep(preview)
      }
    },
  }
}

export const scenes = [
  createScene('form', NORMAL_MATCH),
  createScene('form-empty', UNRECORDED_MATCH),
  createScene('form-incomplete', ABANDONED_MATCH),
  createScene('form-offence', ABANDONED_MATCH, ({ phone }) =>
    phone
      .getByTestId(/^incomplete-card/)
      .first()
      .click(),
  ),
  createScene('form-longest', LONGEST_MATCH),
  createScene('form-invalid', NORMAL_MATCH, typeVenue('Mill Lane '.repeat(9)), openPreviewStep),
  createScene('form-discard', NORMAL_MATCH, typeVenue('Park Road'), ({ tapPhone, t }) =>
    tapPhone(t('common.actions.back')),
  ),
  createScene('preview', NORMAL_MATCH, openPreviewStep),
  createScene('preview-longest', LONGEST_MATCH, openPreviewStep),
  createScene(
    'preview-failed',
    NORMAL_MATCH,
    openPreviewStep,
    failPrinting,
    tapTestId('share-report'),
  ),
  createScene('locked', NORMAL_MATCH, expireSubscription),
]
