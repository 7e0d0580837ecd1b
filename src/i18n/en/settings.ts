export const settings = {
  tagline: 'No account, no ads, and your location is never stored.',
  language: 'Language',
  languageOption: {device: 'Same as device', ko: '한국어', en: 'English'},
  recentAddresses: {
    action: 'Clear recent addresses',
    confirmation: 'The addresses that you searched for will be removed from this phone.',
    confirm: 'Clear',
    done: 'Recent addresses cleared',
  },
  tray: {
    action: 'Clear the compare tray',
    confirmation: 'The comparison will be emptied. Saved kindergartens stay.',
    confirm: 'Clear',
    done: 'Compare tray cleared',
  },
  feedback: {
    title: 'Send feedback',
    label: 'What should we fix or add?',
    hint: 'Sent anonymously: we keep only the text and the time. Please leave out names and phone numbers.',
    send: 'Send',
    sent: 'Thank you. Your feedback was sent.',
    failed: "Couldn't send. Your text is still here, so try again.",
    rateLimited: 'Too many messages just now. Try again later.',
  },
  licences: 'Open-source licences',
  privacy: {
    title: 'Privacy',
    location: {
      title: 'Your location and what you type',
      body: "They go to Naranhi's server only to search, and it neither stores nor logs them. Your location isn't kept on the phone either.",
    },
    device: {
      title: 'On this phone only',
      body: "Recent addresses, the compare tray, saved kindergartens and your child's birth year stay here and out of backups. The server gets the class age, not the year. Deleting the app removes them all.",
    },
    feedback: {title: 'Your feedback', body: 'We keep only the text and the time.'},
    thirdParties: {
      title: 'Other services',
      body: 'We use no advertising or analytics. The map (Google), pages that you open and apps that you share to have their own policies.',
    },
  },
  credits: {
    title: 'Data sources',
    kindergartens: {
      title: 'Kindergartens',
      body: 'Ministry of Education, 유치원알리미 public disclosure (KOGL type 1). Kindergartens report their own figures each April and October.',
    },
    childcare: {
      title: 'Home-based centres',
      body: '어린이집 정보공개포털 and Seoul Open Data Plaza (KOGL type 1).',
    },
    openPlaces: {
      title: 'Open places',
      body: "A kindergarten's dated vacancy report where there is a current one, otherwise quota minus enrolment. Call to confirm before you apply.",
    },
    addresses: {
      title: 'Addresses and places',
      body: 'Ministry of the Interior and Safety road addresses, and public lists of stations, schools and apartments. Neighbourhoods: Statistics Korea SGIS (KOGL type 1), edited by vuski/admdongkor (CC BY 4.0).',
    },
    reviews: {
      title: 'Reviews',
      body: 'Naver and Daum blog and café search. Each post belongs to its author.',
    },
    map: {title: 'Map', body: 'Google Maps, which receives the area shown while the map is open.'},
  },
};
