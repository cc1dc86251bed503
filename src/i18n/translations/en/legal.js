export default {
  terms: {
    title: 'Terms of use',
    sections: {
      use: {
        title: 'Using Refdial',
        text: 'Refdial helps you time and record a match. The decisions and the official record remain yours, so check each report before you send it. Heart rate and distance are estimates and are not medical advice.',
      },
      subscription: {
        title: 'Subscription',
        text: 'The timer, added time, vibrations, presets and backup are free. A subscription adds match events, reports, workouts and past matches. Your app store charges the price shown when you subscribe, or when the free trial ends.',
      },
      renewal: {
        title: 'Renewal and cancellation',
        text: 'A subscription renews automatically unless you cancel it in your store account at least 24 hours before the period ends. The store handles refunds. When a subscription ends, nothing is deleted.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      storage: {
        title: 'What is stored',
        text: 'Matches, squads, heart rate and routes are stored on your watch and phone, and are left out of their cloud backups. Refdial has no account, server, advertising or analytics. Deleting a match also deletes its workout.',
      },
      transfer: {
        title: 'Between watch and phone',
        text: 'Refdial sends data only while your watch is nearby. If Bluetooth drops at that moment, Wear OS may pass a message through Google’s servers, end-to-end encrypted.',
      },
      sharing: {
        title: 'What you share',
        text: 'Reports, cards and backups leave your phone only when you share them. Cards never show coordinates or heart rate. A backup contains both and is not encrypted, so keep it somewhere safe.',
      },
      payment: {
        title: 'Payments',
        text: 'Your app store handles payment. Refdial learns only whether you have a subscription.',
      },
    },
  },
}
