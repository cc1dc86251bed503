export default {
  common: {
    actions: {
      back: 'Zurück',
      cancel: 'Abbrechen',
      close: 'Schließen',
      delete: 'Löschen',
      edit: 'Bearbeiten',
      more: 'Weitere Optionen',
      retry: 'Erneut versuchen',
      save: 'Speichern',
      decrease: '%{label} verringern',
      increase: '%{label} erhöhen',
    },
    loading: 'Wird geladen',
    tabs: { matches: 'Spiele', presets: 'Vorlagen', stats: 'Statistik', settings: 'Optionen' },
    form: {
      discardTitle: 'Änderungen verwerfen?',
      discardMessage: 'Sie wurden nicht gespeichert.',
      discard: 'Verwerfen',
      keepEditing: 'Weiter bearbeiten',
      saveFailed:
        'Deine Änderungen konnten nicht gespeichert werden. Gib Speicher auf dem Handy frei und versuche es erneut.',
      tooLong: 'Höchstens %{max} Zeichen',
    },
    sides: { home: 'Heim', away: 'Gast' },
    units: { km: '%{value} km', mi: '%{value} mi', minutes: '%{value} min' },
    periods: {
      half1: '1. Halbzeit',
      half2: '2. Halbzeit',
      quarter1: '1. Viertel',
      quarter2: '2. Viertel',
      quarter3: '3. Viertel',
      quarter4: '4. Viertel',
      extra1: 'Verlängerung, 1. Halbzeit',
      extra2: 'Verlängerung, 2. Halbzeit',
    },
    eventTypes: {
      goal: 'Tor',
      yellow: 'Verwarnung',
      red: 'Feldverweis',
      secondYellowRed: 'Gelb-Rot',
      sinBin: 'Zeitstrafe',
      sub: 'Auswechslung',
    },
    recipientTypes: {
      player: 'Spieler',
      substitute: 'Auswechselspieler',
      official: 'Teamoffizieller',
    },
    offences: {
      unsportingBehaviour: 'Unsportliches Verhalten',
      dissent: 'Protestieren',
      persistentOffences: 'Wiederholte Regelverstöße',
      delayingRestart: 'Verzögern der Spielfortsetzung',
      failingToRespectDistance: 'Missachten des Abstands',
      enteringWithoutPermission: 'Unerlaubtes Betreten',
      leavingWithoutPermission: 'Unerlaubtes Verlassen',
      seriousFoulPlay: 'Grobes Foulspiel',
      violentConduct: 'Tätlichkeit',
      bitingOrSpitting: 'Beißen oder Anspucken',
      denyingGoalByHandball: 'Torverhinderung durch Handspiel',
      denyingGoalByFoul: 'Torverhinderung durch Foul',
      offensiveLanguage: 'Beleidigende Äußerung oder Handlung',
    },
    kitColors: {
      red: 'Rot',
      claret: 'Weinrot',
      orange: 'Orange',
      yellow: 'Gelb',
      lime: 'Hellgrün',
      green: 'Grün',
      teal: 'Petrol',
      sky: 'Hellblau',
      blue: 'Blau',
      navy: 'Dunkelblau',
      purple: 'Lila',
      pink: 'Rosa',
      white: 'Weiß',
      grey: 'Grau',
      black: 'Schwarz',
      gold: 'Gold',
    },
  },
  paywall: {
    title: 'Lass den Notizblock zu Hause',
    benefits: {
      events: 'Tore, Karten und Wechsel am Handgelenk',
      reports: 'Unterschriftsreife Spielberichte',
      workout: 'Distanz, Herzfrequenz und Heatmap',
      history: 'Jedes Spiel und jede Saison im Archiv',
    },
    choosePlan: 'Abo wählen',
    plans: { monthly: 'Monatlich', yearly: 'Jährlich' },
    prices: { monthly: '%{price} pro Monat', yearly: '%{price} pro Jahr' },
    trial: { one: '%{count} Tag kostenlos', other: '%{count} Tage kostenlos' },
    startTrial: 'Kostenlos testen',
    subscribe: 'Abonnieren',
    renewalAfterTrial: 'Danach %{price}, mit automatischer Verlängerung bis zur Kündigung.',
    renewal: '%{price}, mit automatischer Verlängerung bis zur Kündigung.',
    freeTimer: 'Der Timer bleibt immer kostenlos.',
    restore: 'Wiederherstellen',
    links: { terms: 'Bedingungen', privacy: 'Datenschutz' },
    unlocked: 'Abo aktiv. Alles ist freigeschaltet.',
    notices: {
      slow: 'Der Store antwortet noch nicht …',
      pending: 'Deine Zahlung wartet auf Bestätigung. Danach wird sofort alles freigeschaltet.',
      cancelled: 'Kauf abgebrochen. Es wurde nichts berechnet.',
      refused:
        'Der Store hat die Anfrage abgelehnt. Prüfe dein Store-Konto und versuche es erneut.',
      offline: 'Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
      nothingToRestore: 'Für dieses Store-Konto wurde kein Abo gefunden.',
    },
    prompt: {
      title: 'Tore und Karten erfassen?',
      message:
        'Du hast auf der Uhr ein Team angetippt. Zum Erfassen von Ereignissen brauchst du ein Abo.',
      confirm: 'Abos ansehen',
      cancel: 'Nicht jetzt',
    },
  },
  settings: {
    subscription: {
      title: 'Abo',
      free: 'Kostenloser Timer',
      freeDescription: 'Mit Abo: Ereignisse, Berichte und Training',
      expired: 'Abo abgelaufen',
      expiredDescription: 'Deine Spiele bleiben erhalten. Mit einem Abo öffnest du sie wieder.',
      trial: 'Kostenlose Testphase',
      active: 'Abonniert',
      manage: 'Abo verwalten',
    },
    referee: {
      title: 'Schiedsrichter',
      name: 'Dein Name',
      nameHint: 'Erscheint auf neuen Spielberichten',
      seasonStart: 'Saisonbeginn',
      offenceCodes: 'FA-Codes für Vergehen',
      offenceCodesDescription: 'Ergänzt Berichte um Englands C1–C7 und S1–S7',
    },
    watch: {
      title: 'Uhr',
      clockDirection: 'Spieluhr',
      clockDirections: { up: 'Vorwärts', down: 'Rückwärts' },
      guideDescription: 'Kronengesten und Vibrationen',
    },
    display: {
      title: 'Anzeige',
      language: 'Sprache',
      deviceDefault: 'Wie auf dem Handy',
      theme: 'Design',
      themes: { light: 'Hell', dark: 'Dunkel' },
      distanceUnit: 'Distanz',
      distanceUnits: { km: 'Kilometer', mi: 'Meilen' },
    },
    about: { title: 'Info', version: 'Version' },
  },
  onboarding: {
    skip: 'Überspringen',
    next: 'Weiter',
    start: 'Los geht’s',
    progress: 'Schritt %{step} von %{total}',
    slides: {
      watch: {
        title: 'Leite das Spiel vom Handgelenk',
        message:
          'Installiere Refdial auf deiner Wear OS-Uhr. Sie nimmt die Zeit, zählt Unterbrechungen und vibriert vor dem Ende, auch bei ausgeschaltetem Handy.',
      },
      presets: {
        title: 'Bereit vor dem Spieltag',
        message:
          'Lege Format, Trikots und Kader einmal in einer Vorlage fest. Am Platz hast du sie schon auf der Uhr.',
      },
      report: {
        title: 'Abpfiff, und der Bericht steht',
        message:
          'Mit Abo landen alle Tore und Karten von deiner Uhr in einem A4-Bericht, fertig zum Unterschreiben und Senden.',
      },
      privacy: {
        title: 'Deine Saison gehört dir',
        message:
          'Kein Konto, kein Server. Spiele, Herzfrequenz und Laufwege bleiben auf Uhr und Handy.',
      },
    },
  },
  legal: {
    terms: {
      title: 'Nutzungsbedingungen',
      sections: {
        use: {
          title: 'Refdial nutzen',
          text: 'Refdial hilft dir, die Spielzeit zu nehmen und das Spiel zu erfassen. Für Entscheidungen und den offiziellen Bericht bleibst du verantwortlich; prüfe daher jeden Bericht vor dem Senden. Herzfrequenz und Distanz sind Schätzwerte und kein medizinischer Rat.',
        },
        subscription: {
          title: 'Abo',
          text: 'Timer, Nachspielzeit, Vibrationen, Vorlagen und Backup sind kostenlos. Ein Abo ergänzt Spielereignisse, Berichte, Trainingsdaten und frühere Spiele. Dein App-Store berechnet den angezeigten Preis beim Abschluss oder nach Ende der kostenlosen Testphase.',
        },
        renewal: {
          title: 'Verlängerung und Kündigung',
          text: 'Ein Abo verlängert sich automatisch, wenn du es nicht mindestens 24 Stunden vor Ende der Laufzeit in deinem Store-Konto kündigst. Erstattungen wickelt der Store ab. Endet ein Abo, wird nichts gelöscht.',
        },
      },
    },
    privacy: {
      title: 'Datenschutz',
      sections: {
        storage: {
          title: 'Was gespeichert wird',
          text: 'Spiele, Kader, Herzfrequenz und Laufwege werden auf Uhr und Handy gespeichert und sind von deren Cloud-Backups ausgenommen. Refdial hat weder Konto noch Server, Werbung oder Nutzungsanalyse. Mit einem Spiel werden auch seine Trainingsdaten gelöscht.',
        },
        transfer: {
          title: 'Zwischen Uhr und Handy',
          text: 'Refdial sendet Daten nur, solange deine Uhr in der Nähe ist. Bricht Bluetooth in diesem Moment ab, kann Wear OS eine Nachricht Ende-zu-Ende-verschlüsselt über Server von Google leiten.',
        },
        sharing: {
          title: 'Was du teilst',
          text: 'Berichte, Grafiken und Backups verlassen dein Handy nur, wenn du sie teilst. Grafiken zeigen nie Koordinaten oder Herzfrequenz. Ein Backup enthält beides und ist nicht verschlüsselt; bewahre es daher sicher auf.',
        },
        payment: {
          title: 'Zahlungen',
          text: 'Dein App-Store wickelt die Zahlung ab. Refdial erfährt nur, ob du ein Abo hast.',
        },
      },
    },
  },
  guide: {
    title: 'Anleitung zur Uhr',
    touch: {
      title: 'Berühren',
      pause: {
        title: 'Spieluhr halten',
        text: 'Pausiert oder setzt fort. In der Pause läuft die Unterbrechungszeit, die zur Nachspielzeit wird.',
      },
      event: { title: 'Team antippen', text: 'Erfasst Tor, Karte, Zeitstrafe oder Auswechslung.' },
      end: {
        title: 'Fahne halten',
        text: 'Beendet den Spielabschnitt. Vor der Nachspielzeit findest du die Fahne unter „Steuerung“.',
      },
      lock: {
        title: 'Bei Regen sperren',
        text: '„Sperren“ unter „Steuerung“ ignoriert Berührungen. Krone und Vibrationen funktionieren weiter.',
      },
    },
    crown: {
      title: 'Krone, mit Abo',
      pause: { title: 'Vorwärts drehen', text: 'Pausiert oder setzt fort.' },
      undo: {
        title: 'Zurückdrehen',
        text: 'Nimmt das letzte Ereignis innerhalb von 2 Minuten zurück.',
      },
      goal: {
        title: 'Vor, dann zurück',
        text: 'Tor für das Heimteam. Erneut drehen für das Gastteam, noch einmal zum Abbrechen. Zum Speichern loslassen.',
      },
    },
    vibrations: {
      title: 'Vibrationen',
      pulses: { one: '%{count} Impuls', other: '%{count} Impulse' },
      kinds: {
        periodWarning: 'Noch 1 Minute',
        periodEnd: 'Ende der regulären Spielzeit',
        addedTimeWarning: 'Noch 30 Sekunden Nachspielzeit',
        addedTimeEnd: 'Nachspielzeit abgelaufen',
        breakEnd: 'Ende der Pause',
        sinBinEnd: 'Spieler darf zurück',
        secondCaution: 'Gelb-Rot',
        pauseReminder: 'Noch pausiert',
      },
    },
  },
  matches: {
    fixture: '%{home} – %{away}',
    quickMatch: 'Schnellstart',
    empty: {
      title: 'Noch keine Spiele – starte eins auf deiner Uhr.',
      message:
        'Beendete Spiele kommen von selbst hier an, auch wenn du dein Handy nicht dabeihast.',
      guide: 'So funktioniert die Uhr',
    },
    card: {
      abandoned: 'abgebrochen',
      onPenalties: 'i. E.',
      cautions: { one: '%{count} Verwarnung', other: '%{count} Verwarnungen' },
      sendingsOff: { one: '%{count} Feldverweis', other: '%{count} Feldverweise' },
    },
    search: {
      label: 'Spiele suchen',
      placeholder: 'Team, Wettbewerb oder Spielort',
      clear: 'Suche löschen',
      emptyTitle: 'Keine Spiele gefunden',
      emptyMessage: 'Versuche es mit einem anderen Team, Wettbewerb oder Spielort.',
    },
    arrived: { title: 'Neu von deiner Uhr', open: 'Neues Spiel öffnen, %{fixture}' },
    locked: {
      title: { one: '%{count} früheres Spiel', other: '%{count} frühere Spiele' },
      description: 'Mit Abo öffnest du alle deine Spiele',
    },
    menu: { edit: 'Spiel bearbeiten', delete: 'Spiel löschen' },
    deletion: {
      title: 'Dieses Spiel löschen?',
      message:
        '%{fixture} vom %{date} wird samt Ereignissen und Trainingsdaten gelöscht. Das lässt sich nicht rückgängig machen.',
      done: 'Spiel gelöscht',
      failed: 'Das Spiel konnte nicht gelöscht werden. Versuche es erneut.',
    },
    watch: {
      checking: {
        label: 'Uhr wird gesucht',
        help: 'Das dauert einen Moment. Lass Bluetooth an und die Uhr in der Nähe.',
      },
      connected: {
        label: 'Uhr verbunden',
        help: 'Vorlagen gehen beim Speichern an deine Uhr, und Spiele kommen hier an, sobald du sie beendest.',
      },
      unreachable: {
        label: 'Uhr außer Reichweite',
        help: 'Deine Uhr funktioniert allein und bewahrt beendete Spiele auf. Schalte zum Abholen Bluetooth ein und bring sie in die Nähe dieses Handys.',
      },
      notPaired: {
        label: 'Keine Uhr gekoppelt',
        help: 'Kopple eine Wear OS-Uhr mit diesem Handy und installiere Refdial aus dem Play Store auf der Uhr.',
      },
      notInstalled: {
        label: 'Refdial fehlt auf deiner Uhr',
        help: 'Öffne den Play Store auf deiner Uhr und installiere Refdial.',
      },
      unsupported: {
        label: 'Noch keine Uhr-App fürs iPhone',
        help: 'Refdial hat noch keine App für die Apple Watch: Zur Zeitnahme brauchst du eine Wear OS-Uhr und ein Android-Handy. Auf diesem iPhone kannst du unter „Optionen“ ein Backup importieren und dessen Spiele ansehen, bearbeiten und teilen.',
      },
      updateRequired: {
        label: 'Update nötig',
        help: 'Deine Uhr hat eine neuere Version von Refdial. Aktualisiere die App auf diesem Handy, um die Spiele zu empfangen; bis dahin bleiben sie auf der Uhr.',
      },
    },
  },
  matchDetail: {
    header: {
      versus: '–',
      halfTime: 'Halbzeit %{score}',
      penalties: '%{score} i. E.',
      abandoned: 'Abgebrochen',
    },
    tabs: { events: 'Ereignisse', workout: 'Training', map: 'Heatmap' },
    exports: { report: 'PDF-Bericht', card: 'Grafik', replay: 'Replay' },
    breaks: {
      half1: 'Halbzeit',
      half2: 'Ende der regulären Spielzeit',
      quarter1: 'Ende des 1. Viertels',
      quarter2: 'Halbzeit',
      quarter3: 'Ende des 3. Viertels',
      quarter4: 'Ende der regulären Spielzeit',
      extra1: 'Halbzeit der Verlängerung',
      extra2: 'Ende der Verlängerung',
    },
    events: {
      add: 'Ereignis hinzufügen',
      emptyTitle: 'Keine Ereignisse erfasst',
      emptyMessage: 'Trage hier Tore, Karten und Wechsel ein. Der Spielstand passt sich an.',
      fullTime: 'Spielende',
      abandonedAt: 'Abbruch: %{minute}',
      phases: { break: 'Pause', shootout: 'Elfm.', fullTime: 'Ende' },
      playerNumber: 'Nr. %{number}',
      replaces: 'für %{player}',
      off: '%{player} raus',
      markPenalty: 'Als Strafstoß markieren',
      unmarkPenalty: 'Nicht als Strafstoß markieren',
    },
    facts: {
      title: 'Spieldaten',
      date: 'Datum',
      kickoff: 'Anstoß',
      venue: 'Spielort',
      tossWinner: 'Münzwurf gewonnen',
      withAddedTime: '%{duration} · %{addedMin} min Nachspielzeit',
      edit: 'Daten und Notizen bearbeiten',
    },
    locked: {
      title: 'Das ganze Spiel sehen',
      message:
        'Mit Abo siehst du jedes frühere Spiel mit Ereignissen, Training, Heatmap und unterschriftsreifem Bericht.',
      action: 'Abos ansehen',
    },
    unreadable: {
      title: 'Dieses Spiel konnte nicht geöffnet werden',
      message:
        'Die Datei ist beschädigt oder nicht lesbar. Deine anderen Spiele sind sicher. Wenn du ein Backup hast, lösche dieses Spiel und importiere das Backup unter „Optionen“.',
    },
  },
  eventForm: {
    editTitle: 'Ereignis bearbeiten',
    type: 'Ereignis',
    team: 'Team',
    playersTeam: 'Team des Spielers',
    when: 'Wann',
    duringPlay: 'Im Spiel',
    afterMatch: 'Nach dem Spiel',
    minute: 'Minute',
    minuteHint: 'Für die Nachspielzeit %{firstEnd}+2 eingeben',
    penalty: 'Strafstoß',
    ownGoal: 'Eigentor',
    ownGoalHint: 'Zählt für %{team}',
    shownTo: 'Karte für',
    off: 'Ausgewechselt',
    on: 'Eingewechselt',
    number: 'Nummer',
    name: 'Name',
    chooseFromSquad: 'Aus dem Kader wählen',
    offence: 'Vergehen',
    noOffence: 'Keine Angabe',
    errors: {
      minute: {
        format: 'Gib die Minute ein, etwa %{firstEnd} oder %{firstEnd}+2 für die Nachspielzeit',
        range: 'Gib eine Minute von 1 bis %{lastEnd} ein, oder %{lastEnd}+2 für die Nachspielzeit',
        addedTime:
          'Die Nachspielzeit folgt auf die letzte Minute eines Abschnitts, etwa %{firstEnd}+2',
      },
      number: 'Nur %{min} bis %{max}',
      samePlayer: 'Dieser Spieler wird ausgewechselt',
    },
    deletion: {
      action: 'Ereignis löschen',
      title: 'Dieses Ereignis löschen?',
      message: 'Spielstand, Karten und deine Statistik werden angepasst.',
    },
  },
  matchForm: {
    teams: 'Teams',
    teamNames: { home: 'Heimteam', away: 'Gastteam' },
    competition: 'Wettbewerb',
    reason: 'Grund des Abbruchs',
    notes: 'Notizen',
    notesHint: 'Notizen erscheinen im Spielbericht',
    shootout: {
      title: 'Elfmeterschießen',
      firstSide: 'Wer hat zuerst geschossen?',
      hint: 'Tippe auf ein Ergebnis, um es zu ändern. Rückennummern sind optional.',
      kick: 'Elfmeter %{number}, %{team}',
      number: 'Nr.',
      scored: 'Tor',
      missed: 'Kein Tor',
      add: 'Elfmeter hinzufügen',
      removeLast: 'Letzten Elfmeter entfernen',
      winner: '%{score}: %{team} gewinnt das Elfmeterschießen',
      undecided: '%{score}: noch nicht entschieden',
      decidedEarlier:
        'Das Elfmeterschießen ist mit Elfmeter %{kickCount} entschieden. Ändere ein Ergebnis oder entferne die folgenden Elfmeter.',
    },
  },
  stats: {
    season: 'Saison',
    seasonPicker: 'Saison %{season}. Saison wählen',
    monthSoFar: '%{month} bisher',
    perMatch: 'Schnitt pro Spiel',
    matches: 'Spiele',
    minutes: 'Minuten',
    covered: 'Gelaufen',
    goals: 'Tore',
    cards: 'Karten',
    cautions: 'Verwarnungen',
    sendingsOff: 'Feldverweise',
    sinBins: 'Zeitstrafen',
    officialCards: 'Karten für Teamoffizielle',
    unrecordedNote: {
      one: 'Im Tor- und Kartenschnitt fehlt %{count} Spiel ohne erfasstes Ergebnis.',
      other: 'Im Tor- und Kartenschnitt fehlen %{count} Spiele ohne erfasstes Ergebnis.',
    },
    matchesByMonth: 'Spiele pro Monat',
    monthMatches: { one: '%{month}: %{count} Spiel', other: '%{month}: %{count} Spiele' },
    cautionsByOffence: 'Verwarnungen nach Vergehen',
    empty: {
      title: 'Deine Saison beginnt hier',
      message:
        'Beende ein Spiel auf deiner Uhr, dann erscheint hier deine Bilanz für Monat und Saison.',
    },
    emptySeason: {
      title: 'Noch keine Spiele in dieser Saison',
      message: 'Wähle oben eine andere Saison oder starte ein Spiel auf deiner Uhr.',
    },
    locked: {
      title: 'Deine Saison im Blick',
      message:
        'Mit Abo siehst du Tore, Karten und Distanz pro Spiel, deine Spiele pro Monat und Verwarnungen nach Vergehen.',
    },
    failed: {
      title: 'Deine Statistik konnte nicht geladen werden',
      message:
        'Einige Spiele waren nicht lesbar, die Summen wären daher falsch. Es wurde nichts gelöscht.',
    },
  },
  presets: {
    list: {
      newPreset: 'Neue Vorlage',
      emptyTitle: 'Noch keine Vorlagen',
      emptyMessage:
        'Lege Zeiten, Trikots und Kader vor dem Spieltag fest. Beim Speichern gehen sie an deine Uhr.',
      teams: '%{home} – %{away}',
      timing: '%{periods} × %{minutes} min',
      playerCount: { one: '%{count} Spieler', other: '%{count} Spieler' },
      moreOptions: 'Weitere Optionen für %{name}',
      duplicate: 'Duplizieren',
      copyName: '%{name} (Kopie)',
      deleteTitle: '%{name} löschen?',
      deleteMessage:
        'Die Vorlage wird auch von deiner Uhr entfernt. Frühere Spiele bleiben unverändert.',
    },
    watchStatus: {
      received: 'Auf deiner Uhr',
      sending: 'Wird an die Uhr gesendet',
      waiting: 'Wartet auf deine Uhr',
      noWatch: 'Auf diesem Handy gespeichert, keine Uhr verbunden',
    },
    aSide: '%{size} gegen %{size}',
    form: {
      newTitle: 'Neue Vorlage',
      name: 'Name der Vorlage',
      nameHint: 'Steht auch als Wettbewerb im Bericht',
      nameRequired: 'Gib einen Namen ein, etwa die Liga oder den Pokal',
      teams: 'Teams',
      addSquad: 'Kader hinzufügen',
      format: 'Format',
      sizeShortcut: '%{size} vs. %{size}',
      periods: 'Spielabschnitte',
      halves: 'Halbzeiten',
      quarters: 'Viertel',
      halfLength: 'Je Halbzeit',
      quarterLength: 'Je Viertel',
      halfTime: 'Halbzeitpause',
      quarterBreak: 'Viertelpause',
      extraTimeBreak: 'Pause vor der Verlängerung',
      players: 'Spieler',
      teamSize: 'Spieler pro Team',
      minPlayers: 'Mindestzahl',
      sinBin: 'Zeitstrafe',
      sinBinOff: 'Keine',
      sinBinCountsAsCaution: 'Zeitstrafe zählt als Verwarnung',
      ifLevel: 'Bei Gleichstand',
      extraTime: 'Verlängerung',
      extraPeriodLength: 'Je Hälfte der Verlängerung',
      shootout: 'Elfmeterschießen',
      minuteUnit: 'min',
      minuteRange: 'Wähle %{min} bis %{max} Minuten',
      playerRange: 'Wähle %{min} bis %{max} Spieler',
      minAboveTeamSize: 'Die Mindestzahl darf nicht über %{size} Spielern pro Team liegen',
    },
    team: {
      title: { home: 'Heimteam', away: 'Gastteam' },
      name: 'Teamname',
      done: 'Fertig',
    },
    kit: {
      title: 'Trikot',
      mainColor: 'Hauptfarbe',
      secondColor: 'Zweitfarbe',
      noSecondColor: 'Keine',
      customColor: 'Andere Farbe',
      twoColors: '%{main} / %{second}',
      clash: 'Die Trikots ähneln sich. Die Teams sind womöglich schwer zu unterscheiden.',
    },
  },
  squad: {
    title: 'Kader',
    titleWithCount: 'Kader · %{total}',
    emptyTitle: 'Noch keine Spieler',
    emptyMessage:
      'Mit einem Kader schlägt deine Uhr bei Toren und Karten Namen vor. Importiere die Spielerliste des Trainers oder füge Spieler einzeln hinzu.',
    full: 'Der Kader ist voll: Alle Nummern von 1 bis 99 sind vergeben.',
    addPlayer: 'Spieler hinzufügen',
    importSheet: 'Importieren',
    playerLabel: 'Nummer %{number}, %{name}',
    moreOptions: 'Weitere Optionen für %{name}',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    moved: '%{name} steht jetzt an Position %{position} von %{total}',
    deleteTitle: '%{name} löschen?',
    deleteMessage: 'Nummer %{number} wird aus dem Kader entfernt.',
    clear: 'Alle Spieler löschen',
    clearTitle: 'Alle Spieler löschen?',
    clearMessage: 'Name und Trikot des Teams bleiben erhalten.',
    player: {
      editTitle: 'Spieler bearbeiten',
      number: 'Rückennummer',
      name: 'Name',
      numberRange: 'Gib eine Nummer von 1 bis 99 ein',
      numberTaken: '%{name} hat diese Nummer bereits',
      nameRequired: 'Gib den Namen des Spielers ein',
      addAnother: 'Speichern und nächster Spieler',
      added: '%{name} hinzugefügt',
    },
    import: {
      title: 'Spielerliste importieren',
      instructions:
        'Füge die Liste aus einer Nachricht oder Tabelle ein, mit Rückennummer und Name in jeder Zeile.',
      label: 'Spielerliste',
      example: '1 Anna Weber\n7 Jonas Koch',
      textRequired: 'Füge zuerst eine Spielerliste ein',
      preview: 'Vorschau',
      chooseFile: 'CSV-Datei wählen',
      fileUnreadable:
        'Die Datei konnte nicht geöffnet werden. Speichere sie als CSV UTF-8 oder füge ihren Text ein.',
      fileEmpty: 'Die Datei ist leer.',
      previewTitle: 'Import prüfen',
      errorsTitle: 'Nicht importiert · %{total}',
      playersTitle: 'Spieler · %{total}',
      skippedTitle: 'Als Überschrift übersprungen · %{total}',
      line: 'Zeile %{lineNumber}',
      noPlayersTitle: 'Keine Spieler gefunden',
      noPlayersMessage: 'Jeder Spieler braucht Rückennummer und Name, etwa „7 Jonas Koch“.',
      existingPlayers: {
        one: 'Dieses Team hat bereits %{count} Spieler',
        other: 'Dieses Team hat bereits %{count} Spieler',
      },
      merge: 'Kader ergänzen',
      mergeHint: 'Bisherige Spieler bleiben, außer ein neuer hat ihre Nummer.',
      replace: 'Kader ersetzen',
      replaceHint: 'Alle bisherigen Spieler werden entfernt.',
      replaces: 'Ersetzt %{name}',
      editText: 'Text bearbeiten',
      confirm: { one: '%{count} Spieler importieren', other: '%{count} Spieler importieren' },
      errors: {
        textTooLong:
          'Die Spielerliste ist größer als 100 KB. Verwende nur die Zeilen dieses Teams.',
        notText:
          'Das ist keine reine Textdatei. Speichere die Tabelle als CSV UTF-8 oder füge ihre Zeilen ein.',
        lineTooLong: 'Die Zeile ist zu lang. Schreibe jeden Spieler in eine eigene Zeile.',
        struckThrough:
          'Die Zeile ist durchgestrichen. Entferne die ~-Zeichen, wenn der Spieler dabei ist.',
        unclosedQuote: 'Ein Anführungszeichen ist nicht geschlossen.',
        missingNumber:
          'Keine Rückennummer. Ergänze sie oder beende die Zeile mit einem Doppelpunkt, wenn sie eine Überschrift ist.',
        invalidNumber: 'Die Rückennummer muss eine ganze Zahl von 1 bis 99 sein.',
        duplicateNumber: 'Ein Spieler weiter oben hat bereits die Nummer %{number}.',
        severalNumbers: 'Mehrere Zahlen kommen als Rückennummer infrage. Entferne die übrigen.',
        unknownNumberColumn:
          'Keine Spalte ist als Rückennummer beschriftet. Nenne diese Spalte „Nummer“.',
        extraCells:
          'Die Zeile hat mehr Spalten als die Kopfzeile. Setze Namen mit Komma in Anführungszeichen.',
        missingName: 'Bei Nummer %{number} fehlt der Name.',
        nameTooLong: 'Der Name ist länger als 60 Zeichen.',
        unreadableName:
          'Einige Buchstaben waren nicht lesbar. Tippe sie neu oder speichere die Datei als CSV UTF-8.',
      },
    },
  },
  workout: {
    unreadable: {
      title: 'Das Training konnte nicht geöffnet werden',
      message: 'Ergebnis und Ereignisse dieses Spiels sind nicht betroffen.',
    },
    empty: {
      title: 'Kein Training aufgezeichnet',
      message: 'Deine Uhr hat zu diesem Spiel weder Herzfrequenz noch Laufweg gesendet.',
    },
    totals: {
      distance: 'Distanz',
      sprints: 'Sprints',
      topSpeed: { km: 'Max. km/h', mi: 'Max. mph' },
    },
    heartRate: {
      title: 'Herzfrequenz',
      summary: 'Ø %{average} · max. %{max} bpm',
      description:
        'Herzfrequenz im Spiel. Durchschnitt %{average} Schläge pro Minute, Maximum %{max}.',
      halfTime: 'HZ',
    },
    healthAccessOff: {
      title: 'Gesundheitszugriff aus',
      message:
        'Diese Berechtigung erteilst du auf der Uhr. Erlaube Refdial dort vor dem nächsten Spiel in den Einstellungen den Zugriff auf die Sensoren.',
      openSettings: 'Einstellungen öffnen',
    },
    noHeartRate: {
      title: 'Keine Herzfrequenz aufgezeichnet',
      message:
        'Die Uhr hat keinen Puls gefunden. Trage sie nächstes Mal eng anliegend, knapp über dem Handgelenkknochen.',
    },
    zones: {
      title: 'Distanz nach Tempo',
      names: { walk: 'Gehen', jog: 'Traben', run: 'Laufen', sprint: 'Sprint' },
      below: 'unter %{max} %{unit}',
      between: '%{min}–%{max} %{unit}',
      above: 'über %{min} %{unit}',
      units: { km: 'km/h', mi: 'mph' },
    },
  },
  map: {
    period: 'Spielabschnitt',
    wholeMatch: 'Spiel',
    flip: 'Spielfeld drehen',
    description:
      'Heatmap deiner Laufwege. Zeit im linken Drittel %{left}, in der Mitte %{middle}, im rechten Drittel %{right}.',
    legend: { less: 'Weniger Zeit', more: 'Mehr Zeit' },
    percentage: '%{value} %',
    thirds: { left: 'Linkes Drittel', middle: 'Mitte', right: 'Rechtes Drittel' },
    estimate:
      'Das Spielfeld wird aus deinem Laufweg geschätzt. Drehe es, wenn die Seiten vertauscht sind.',
    emptyPeriod: 'Kein Laufweg in diesem Abschnitt',
    noRoute: {
      title: 'Kein Laufweg aufgezeichnet',
      accessOff:
        'Der Standortzugriff ist auf deiner Uhr aus. Erlaube ihn Refdial dort vor dem nächsten Spiel in den Einstellungen.',
      noSignal:
        'Die Uhr konnte deine Position nicht verfolgen. GPS braucht freie Sicht zum Himmel.',
    },
  },
  storage: {
    error: {
      unreadable: {
        title: 'Deine Daten konnten nicht geöffnet werden',
        message:
          'Es wurde nichts gelöscht. Versuche es erneut. Passiert das wieder, starte das Handy neu und prüfe den freien Speicher.',
      },
      damaged: {
        title: 'Einige Daten sind beschädigt',
        message:
          'Deine Spiele sind sicher. Du kannst ohne die folgenden Daten fortfahren und dann unter „Optionen“ ein Backup importieren.',
      },
      newer: {
        title: 'Refdial aktualisieren',
        message:
          'Die folgenden Daten stammen aus einer neueren Version von Refdial. Aktualisiere die App, um sie zu öffnen. Es wurde nichts gelöscht.',
      },
      continue: 'Ohne diese Daten fortfahren',
      confirmTitle: 'Ohne diese Daten fortfahren?',
      confirmMessage: 'Diese Daten werden zurückgesetzt. Deine Spiele sind nicht betroffen.',
      confirm: 'Fortfahren',
      continueFailed:
        'Das hat nicht geklappt. Gib Speicher auf dem Handy frei und versuche es erneut.',
    },
    slices: {
      settings: 'Optionen',
      presets: 'Vorlagen und Kader',
      entitlement: 'Abo-Status',
      replays: 'Replay-Videos',
      watch: 'Status der Uhr',
    },
    notice: {
      diskFull:
        'Der Speicher ist voll, deine letzten Änderungen sind womöglich nicht gespeichert. Gib Speicher frei und versuche es erneut. Bis dahin bewahrt deine Uhr neue Spiele auf.',
      failed:
        'Deine letzten Änderungen sind womöglich nicht gespeichert. Versuche es erneut und starte notfalls das Handy neu. Bis dahin bewahrt deine Uhr neue Spiele auf.',
      incomplete: 'Deine früheren Spiele konnten nicht geladen werden. Es wurde nichts gelöscht.',
      retrySucceeded: 'Alles funktioniert wieder',
      retryFailed: 'Es klappt noch nicht. Gib Speicher frei oder starte das Handy neu.',
      damaged: {
        one: '%{count} Spiel ist beschädigt und lässt sich nicht öffnen. Importiere unter „Optionen“ ein Backup, um es zurückzuholen. Deine anderen Spiele sind nicht betroffen.',
        other:
          '%{count} Spiele sind beschädigt und lassen sich nicht öffnen. Importiere unter „Optionen“ ein Backup, um sie zurückzuholen. Deine anderen Spiele sind nicht betroffen.',
      },
      remove: 'Aus der Liste entfernen',
      removeTitle: 'Beschädigte Spiele entfernen?',
      removeMessage: 'Du kannst sie später aus einem Backup zurückholen.',
    },
  },
  backup: {
    title: 'Backup',
    export: 'Backup exportieren',
    exportDescription: 'Spiele, Trainings, Vorlagen und Optionen',
    import: 'Backup importieren',
    importDescription: 'Ergänzt die Daten auf diesem Handy. Dateien bis %{size} GB.',
    shareTitle: 'Refdial-Backup speichern',
    steps: {
      exporting: 'Backup wird erstellt',
      checking: 'Backup wird geprüft',
      importing: 'Backup wird importiert',
    },
    percent: '%{value} %',
    keepOpen: 'Lass Refdial so lange geöffnet.',
    importedTitle: 'Backup importiert',
    incompleteTitle: 'Einiges wurde ausgelassen',
    incompleteMessage: 'Das Backup enthält alles außer den folgenden beschädigten Daten.',
    counts: {
      addedCount: 'Spiele hinzugefügt',
      updatedCount: 'Spiele aktualisiert',
      keptCount: 'Spiele schon vorhanden',
      presetCount: 'Vorlagen hinzugefügt oder aktualisiert',
      skippedMatchCount: 'Beschädigte Spiele ausgelassen',
      skippedWorkoutCount: 'Beschädigte Trainings ausgelassen',
    },
    exportFailedTitle: 'Backup nicht erstellt',
    exportErrors: {
      diskFull:
        'Auf dem Handy ist kein Platz für das Backup. Gib Speicher frei und versuche es erneut.',
      failed:
        'Das Backup konnte nicht erstellt werden. Versuche es erneut und starte notfalls das Handy neu.',
    },
    importFailedTitle: 'Backup nicht importiert',
    importErrors: {
      foreign:
        'Diese Datei ist kein Refdial-Backup. Wähle eine Datei, deren Name mit „refdial-backup“ beginnt. Es wurde nichts geändert.',
      truncated:
        'Dieses Backup ist unvollständig: Das Dateiende fehlt. Lade es erneut herunter oder exportiere es neu. Es wurde nichts geändert.',
      damaged:
        'Dieses Backup ist in Zeile %{line} beschädigt. Exportiere es neu oder wähle eine andere Kopie. Es wurde nichts geändert.',
      newer:
        'Dieses Backup stammt aus einer neueren Version von Refdial. Aktualisiere die App und importiere es erneut. Es wurde nichts geändert.',
      tooLarge:
        'Diese Datei überschreitet die Backup-Grenze von %{size} GB. Es wurde nichts geändert.',
      diskFull:
        'Der Speicher war vor dem Ende des Imports voll. Gib Speicher frei und importiere die Datei erneut. Es ging nichts verloren.',
      failed:
        'Der Import wurde nicht abgeschlossen. Importiere die Datei erneut. Es ging nichts verloren.',
    },
    importStopped: 'Import gestoppt. Importiere die Datei erneut, um ihn abzuschließen.',
  },
  report: {
    title: 'Spielbericht',
    fields: {
      competition: 'Wettbewerb',
      venue: 'Spielort',
      date: 'Datum',
      kickoff: 'Anstoß',
      referee: 'Schiedsrichter',
      assistants: 'Schiedsrichterassistenten',
      notes: 'Notizen',
    },
    result: {
      winner: 'Sieger',
      outcome: 'Ergebnis',
      draw: 'Unentschieden',
      undecided: 'Nicht entschieden',
      abandoned: 'Abgebrochen',
      whenAbandoned: 'Zeitpunkt des Abbruchs',
      abandonedAt: 'Spielabbruch: %{minute}',
      reason: 'Grund',
    },
    sections: {
      goals: 'Tore',
      cautions: 'Verwarnungen',
      sendingOffs: 'Feldverweise',
      sinBins: 'Zeitstrafen',
      officials: 'Karten für Teamoffizielle',
      substitutions: 'Auswechslungen',
      shootout: 'Elfmeterschießen',
      totals: 'Gesamt',
    },
    entries: {
      none: 'Keine',
      notRecorded: 'Nicht erfasst',
      noPlayer: 'Name nicht erfasst',
      penalty: '(Elfm.)',
      ownGoal: '(ET)',
      on: 'Ein',
      off: 'Aus',
      phases: {
        break: 'In der Pause',
        shootout: 'Im Elfmeterschießen',
        fullTime: 'Nach dem Spiel',
      },
    },
    signatures: { title: 'Unterschriften', team: 'Teamverantwortlicher' },
    form: {
      match: 'Spiel',
      officials: 'Spieloffizielle',
      firstAssistant: 'Assistent 1 (optional)',
      secondAssistant: 'Assistent 2 (optional)',
      preview: 'Berichtsvorschau',
    },
    incomplete: {
      title: {
        one: 'Bei %{count} Karte fehlen Angaben',
        other: 'Bei %{count} Karten fehlen Angaben',
      },
      player: 'Namen ergänzen',
      offence: 'Vergehen ergänzen',
      playerAndOffence: 'Namen und Vergehen ergänzen',
      showAll: 'Alle anzeigen',
      review: 'Angaben ergänzen',
    },
    preview: {
      title: 'Vorschau',
      page: 'Vorschau des Spielberichts',
      zoomHint: 'A4 · Mit zwei Fingern zoomen',
      share: 'PDF teilen',
      printFailed:
        'Das PDF konnte nicht erstellt werden. Gib Speicher auf dem Handy frei und versuche es erneut.',
      shareFailed:
        'Das PDF konnte nicht geteilt werden. Dein Bericht ist gespeichert, du kannst es erneut versuchen.',
    },
    locked: {
      title: 'Berichte gibt es im Abo',
      message: 'Mit Abo wird aus jedem Spiel ein A4-Bericht, fertig zum Unterschreiben und Senden.',
    },
  },
  card: {
    title: 'Social-Media-Grafik',
    preview: 'Vorschau der Grafik',
    share: 'Grafik teilen',
    options: {
      score: 'Ergebnis zeigen',
      scoreHint: 'Bei Jugendspielen ausschalten',
      names: 'Namen der Torschützen zeigen',
      namesHint: 'Alle, die die Grafik sehen, können sie lesen',
    },
    privacy: 'Die Grafik zeigt nie Koordinaten oder deine Herzfrequenz.',
    figures: {
      distance: 'Gelaufen',
      sprints: 'Sprints',
      cards: 'Karten',
      format: 'Format',
      teamSize: 'Spieler pro Team',
    },
    moreGoals: { one: '+%{count} weiteres Tor', other: '+%{count} weitere Tore' },
    workoutFailed: 'Dein Training war nicht lesbar, daher hat die Grafik keine Heatmap.',
    captureFailed:
      'Die Grafik konnte nicht erstellt werden. Gib Speicher auf dem Handy frei und versuche es erneut.',
    shareFailed: 'Die Grafik konnte nicht geteilt werden. Versuche es erneut.',
    locked: {
      title: 'Grafiken gibt es im Abo',
      message: 'Mit Abo teilst du jedes Spiel als Bild, mit Ergebnis und deiner Heatmap.',
    },
  },
  replay: {
    title: 'Replay',
    play: 'Abspielen',
    pause: 'Pause',
    playAgain: 'Erneut abspielen',
    position: 'Position im Replay',
    pitch: 'Spielfeld mit beiden Teams und ihren Toren',
    availableUntil: 'Verfügbar bis %{day}, %{time}. Positionen dienen nur der Veranschaulichung.',
    kickoff: 'Anstoß',
    goal: 'Tor!',
    ownGoal: 'Eigentor',
    penaltyGoal: 'Strafstoß verwandelt!',
    penaltyMinute: '%{minute} (Elfm.)',
    ownGoalMinute: '%{minute} (ET)',
    shootout: 'Elfmeterschießen',
    kickScored: 'Tor',
    kickMissed: 'Kein Tor',
    result: {
      win: 'Sieger: %{team}',
      shootoutWin: 'Sieger im Elfmeterschießen: %{team}',
      draw: 'Unentschieden',
      goalless: 'Torloses Unentschieden',
      unrecorded: 'Kein Ergebnis erfasst',
    },
    create: 'Neu erstellen',
    expired: {
      title: 'Video abgelaufen – neu erstellen',
      message:
        'Ein Replay bleibt 24 Stunden erhalten. Das Spiel ist noch da, ein neues ist also schnell erstellt.',
    },
    unreadable: {
      title: 'Dieses Replay konnte nicht geöffnet werden',
      message:
        'Die Datei fehlt oder ist beschädigt. Das Spiel ist noch da, du kannst das Replay also neu erstellen.',
    },
    failed: {
      title: 'Das Replay konnte nicht erstellt werden',
      message: 'Gib Speicher auf dem Handy frei und versuche es erneut.',
    },
    locked: {
      title: 'Replays gibt es im Abo',
      message: 'Mit Abo siehst du jedes Spiel noch einmal, Tor für Tor.',
    },
  },
}
