import en from './en'
import es from './es'
import nl from './nl'

export const translations = { es, en, nl }
