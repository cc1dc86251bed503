import { createKeySet } from './words'

// The lists are model-written and cover the app's 15 languages. A hyphen joins the words of one
// entry.

/** Header words that mean a shirt number and nothing else. */
export const SHIRT_WORDS = createKeySet(`
  shirt shirtnumber shirtno jersey kit squad uniform bib dorsal camiseta camisa camisola maillot
  dossard trikot trikotnummer trikotnr rückennummer rückennr maglia rugnummer rugnr shirtnummer
  koszulki koszulce koszulka tröja tröjnummer tröjnr forma punggung 背番号 背番 등번호 배번 球衣号
  球衣号码 球衣 背号 القميص قميص`)

/** Header words that mean a shirt number or a row index. */
export const NUMBER_WORDS = createKeySet(`
  number no nr n num número nro núm nummer numer numara numarası nomor 番号 번호 号码 号 رقم الرقم`)

/** Words that may accompany the two lists above, as in "Número de camiseta". */
export const NUMBER_QUALIFIER_WORDS = createKeySet('player de del da do du di na اللاعب')

export const FULL_NAME_HEADERS = createKeySet(`
  athlete name names player players player-name players-name full-name nombre nombre-completo jugador
  jugadora nombre-y-apellidos nombre-del-jugador nome nome-completo jogador jogadora atleta nom
  nom-complet nom-prénom nom-et-prénom nom-du-joueur joueur joueuse spieler spielerin spielername
  giocatore giocatrice calciatore nome-e-cognome cognome-e-nome naam speler speelster
  imię-i-nazwisko nazwisko-i-imię zawodnik zawodniczka namn spelare isim ad-soyad adı-soyadı oyuncu
  oyuncu-adı nama nama-lengkap nama-pemain pemain 名前 氏名 選手 選手名 이름 성명 선수 선수명 姓名
  名字 球员 队员 球员姓名 اسم الاسم اللاعب اسم-اللاعب الاسم-الكامل`)

/** The part of a name that is written first: the given name, or the family name in CJK. */
export const LEADING_NAME_HEADERS = createKeySet(`
  first first-name given-name forename player-first-name primeiro-nome prénom vorname voornaam imię
  förnamn ad adı nama-depan 姓 성 الاسم-الأول`)

export const MIDDLE_NAME_HEADERS = createKeySet('tussenvoegsel')

export const TRAILING_NAME_HEADERS = createKeySet(`
  last last-name surname family-name player-last-name apellido apellidos sobrenome apelido
  nom-de-famille nachname familienname cognome achternaam nazwisko efternamn soyad soyadı soyisim
  nama-belakang 名 اسم-العائلة اللقب`)

/** Position codes that are recognized without brackets, in upper case only. */
export const POSITION_CODES = createKeySet(`
  GK DF MF FW DEF MID FWD ATT CB LB RB LWB RWB CM CDM CAM LM RM LW RW CF ST TW POR`)

/** Positions and roles, recognized in brackets, after a separator or in a cell of their own. */
export const ROLE_WORDS = createKeySet(`
  c g d m f p vc cap capt captain vice-captain goalkeeper goalkeepers keeper goalie defender defenders defence
  defense midfielder midfielders midfield forward forwards striker strikers attacker attack winger
  sweeper full-back wing-back starter sub subs substitute substitutes
  bench portero portera defensa centrocampista delantero capitán suplente suplentes goleiro
  guarda-redes zagueiro atacante capitão gardien défenseur milieu attaquant capitaine remplaçant
  remplaçants torwart abwehr mittelfeld sturm kapitän ersatz portiere difensore attaccante capitano
  riserve doelman verdediger middenvelder aanvaller aanvoerder wissels bramkarz obrońca pomocnik
  napastnik kapitan målvakt mittfältare anfallare kapten avbytare kaleci defans forvet kaptan yedek
  kiper bek gelandang penyerang cadangan 主将 キャプテン 골키퍼 주장 门将 守门员 后卫 中场 前锋 队长
  替补 حارس حارس-مرمى مدافع وسط مهاجم قائد`)

/** The two halves of a role such as "Left wing". */
export const ROLE_QUALIFIER_WORDS = createKeySet(
  'left right centre center central defensive attacking',
)
export const ROLE_BASE_WORDS = createKeySet(`
  back half defender mid midfield midfielder wing winger forward`)

/** Roles that are never a surname, and so are recognized directly after a name. */
export const UNAMBIGUOUS_ROLE_WORDS = createKeySet(`
  gk goalkeeper goalie defender midfielder captain capt`)

/** The values of a column such as "Captain" or "Available". */
export const BOOLEAN_WORDS = createKeySet('yes no true false ja nein nee oui non')

/** Months that are also names: "9 Jan" can be a date or a player. */
export const NAME_LIKE_MONTHS = createKeySet(
  'jan mar march apr april may mai jun june jul july aug august',
)

/** Words of titles that are also names. */
export const NAME_LIKE_TITLE_WORDS = createKeySet('day week field court page round sunday ko platz')

/** Text made only of these words and the ones above is a title, as in "Pitch 3" or "9 January". */
export const TITLE_WORDS = createKeySet(`
  game match pitch group age year season team squad starting first total a side kick off meet at am pm
  date time of number no saturday sat january february september october november december feb sept
  oct nov dec runde januar februar oktober dezember enero febrero janvier février 人制`)

/** The words of a name that are written in lower case. */
export const NAME_PARTICLES = createKeySet(`
  van von vom v vd der den de del della delle di da das do dos du la las le los el al ben bin binti
  bint ibn ter ten te t het in op zu und y e i af av`)

/** Text that contains one of these words is a title, as in "1. FC Köln". */
export const TITLE_MARKER_WORDS = createKeySet(`
  players road avenue stadium fc afc sv tsv vs versus united league division cup matchday gameweek lineup spieltag jornada
  rodada journée giornata speelronde kolejka omgång hafta`)
