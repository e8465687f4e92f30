export const en = {
  contact: 'Who runs this service',
  sources: {
    title: 'Sources and licences',
    intro:
      'The app is built on open data. Photos come from Wikimedia Commons; each photo, text, event and stop carries its own credit where it is shown. On phones the base map is Google’s.',
    gives: {
      openStreetMap: 'Monuments, opening hours, admission, car parks, stops and viewpoints',
      starter: 'The first catalogue: names, positions, dates, visitors, tickets, links and photo credits',
      openStops: 'Stops near monuments',
      otherStops: 'Further stops and railway stations, as facts from publishers that state no licence',
      cadastre: 'Regions and municipalities',
      heritage: 'Heritage numbers and national monuments',
      wikipedia: 'Descriptions, shortened to their introductions',
      outlines: 'Outlines of the regions',
      typeface: 'Typeface',
      icons: 'Icons',
    },
  },
  terms: {
    title: 'Terms of use',
    parts: {
      guide: {
        title: 'A guide, not a guarantee',
        text: 'The data comes from open sources and may be out of date. A marker is no permission to enter: respect private property, and take care at ruins.',
      },
      premium: {
        title: 'Premium',
        text: 'Premium is a monthly or yearly subscription, billed by the App Store or Google Play. Each account can have one free trial of 14 days. It renews until you cancel it in the store, at least 24 hours before the period ends. Deleting the app or your account does not cancel it. When it ends, you keep every visit, photo and list.',
      },
      writing: {
        title: 'What you publish',
        text: 'Entries in the visitors’ book and public lists are shown to others with your display name. By publishing you accept these terms. Abusive, hateful, sexual or unlawful content and advertising are not tolerated. Anyone can report an item or block its author, and we hide what breaks these terms.',
      },
      open: {
        title: 'Open content stays open',
        text: 'Texts, photos and map data remain under their own licences, with or without Premium. Nothing in these terms limits what those licences allow you.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    parts: {
      position: {
        title: 'Your position',
        text: 'It is read only while the app is open, and used on your phone. We keep only where you stood when you recorded a visit. Nobody else is shown it. When you report a mistake, you may choose to send your position; the report is kept without your account, and its text and position are erased once we have dealt with it.',
      },
      guest: {
        title: 'Without an account',
        text: 'Your visits and favourites stay on your phone. Our server sends you monuments, photos and events. On phones the map is drawn by Google, under its own privacy policy.',
      },
      account: {
        title: 'With an account',
        text: 'Our server keeps your e-mail address or your Google or Apple identifier, your display name, visits, notes, photos, lists, book entries, reports, blocked authors and subscription periods, and for Sign in with Apple a token with which we revoke it. Photos are stripped of their location and shown to you alone. There is no advertising and no analytics.',
      },
      deletion: {
        title: 'Deleting it',
        text: 'Deleting your account, under Account, removes all of this from the server and from this phone at once. Backups of the server are gone within 30 days. Your other phones remove their copy when they next connect.',
      },
    },
  },
};
