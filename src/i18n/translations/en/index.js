import common from './common'
import paywall from './paywall'
import settings from './settings'
import onboarding from './onboarding'
import legal from './legal'
import guide from './guide'
import matches from './matches'
import matchDetail from './matchDetail'
import eventForm from './eventForm'
import matchForm from './matchForm'
import stats from './stats'
import presets from './presets'
import squad from './squad'
import workout from './workout'
import map from './map'
import storage from './storage'
import backup from './backup'
import report from './report'
import card from './card'
import replay from './replay'

export default {
  common,
  paywall,
  settings,
  onboarding,
  legal,
  guide,
  matches,
  matchDetail,
  eventForm,
  matchForm,
  stats,
  presets,
  squad,
  workout,
  map,
  storage,
  backup,
  report,
  card,
  replay,
}
