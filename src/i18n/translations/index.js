import en from './en'
import es from './es'
import nl from './nl'
import de from './de'
import ja from './ja'

export const translations = { es, en, nl, de, ja }
