export const DISCLAIMER = {
  icon: 'information-circle',
  tone: 'neutral',
  title: 'Paperkin is a filing tool only',
  caption:
    'It does not verify or certify documents. Always check dates and numbers on the original.',
} as const;

export const PRIVACY_STATEMENT = [
  {
    icon: 'phone-portrait',
    tone: 'indigo',
    title: 'Your documents stay with you',
    text: 'Pages are read, named and searched on this device. There is no account, no advertising and no analytics. With sync off, Paperkin sends us nothing about you or your documents, and a document leaves only when you share it, export it or back it up.',
  },
  {
    icon: 'cloud',
    tone: 'sky',
    title: 'Sync is encrypted end to end',
    text: 'If you turn sync on or try a code, this device signs in to Google Firebase under a random ID. Documents and names are encrypted before they are sent. The server sees IDs, sizes, times, your network address, how many members and devices you have, and which of them changed each item. It cannot read a name, a word or a page, and we cannot recover your library for you.',
  },
  {
    icon: 'people',
    tone: 'pink',
    title: 'Family members see the whole library',
    text: 'Anyone you invite can read every document, including those in a drawer that is locked on your device. Only the member who added a document can change or delete it. Someone you remove keeps what has already reached their device.',
  },
  {
    icon: 'lock-closed',
    tone: 'violet',
    title: 'Locks hide screens',
    text: 'A lock keeps out someone who picks up this device. It does not encrypt the files, so someone who can read the device’s storage or your browser profile can read them. Keep a screen lock on your phone and a password on your computer.',
  },
  {
    icon: 'save',
    tone: 'green',
    title: 'Backups are ordinary files',
    text: 'Backups and exports are not encrypted, so anyone with the files can open them. A backup includes locked drawers and the Recycle Bin. Removing the app, or clearing this site’s data in your browser, erases the library on this device, so keep a backup.',
  },
  {
    icon: 'cloud-offline',
    tone: 'sky',
    title: 'Your phone’s own backup leaves the library out',
    text: 'Paperkin keeps its library out of iCloud and Google backups, so it does not follow you to a new phone by itself: use a Paperkin backup or sync. An iPhone’s backup can still take the words of your reminders and widget, and anything that you save to Paperkin’s folder in Files.',
  },
  {
    icon: 'notifications',
    tone: 'pink',
    title: 'Reminders and the widget show a little',
    text: 'They show a document’s type, its person or vehicle, and its expiry date, but never its number. They name nothing in a locked drawer, and nothing at all under the app lock. On Android, other apps may be able to read what the widget shows.',
  },
  {
    icon: 'logo-android',
    tone: 'amber',
    title: 'Reading text on Android',
    text: 'The Android app reads text with Google’s ML Kit, on the phone. ML Kit is built to send Google usage figures, with device details and an installation ID, but never pictures or text. We remove the part that sends them. Google offers no official way to do that, so we cannot promise that none are sent. The iPhone and browser apps do not use ML Kit.',
  },
] as const;
