import en from './en'
import id from './id'
import it from './it'
import fr from './fr'
import pt from './pt'
import es from './es'
import nl from './nl'
import de from './de'
import ja from './ja'
import ar from './ar'
import ko from './ko'
import zh from './zh'

export const translations = { id, it, fr, pt, es, en, nl, de, ja, ar, ko, zh }
