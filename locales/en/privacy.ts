export const privacy = {
  title: 'Privacy',
  summary: 'What leaves this phone',
  backup: {
    title: 'Your account book',
    text: 'It is kept on this phone. If you sign in, your email address and a copy of the book go to our server over an encrypted connection. The people who run the server can read that copy. An iPhone may also put the book in its own backup.',
  },
  voice: {
    title: 'Your voice',
    text: "The phone's own speech service turns your words into text. It may send the audio, and the names in your book, to Google or Apple. Khetvahi keeps no audio.",
  },
  location: {
    title: 'Your location',
    text: 'It is read only while you mark a boundary. The boundary is backed up with the book. The map comes from Google or Apple, who see which area you view.',
  },
  photos: {
    title: 'ID photos',
    text: 'They never leave this phone. They are in no backup, file or PDF.',
  },
  promise: {
    title: 'No ads, no selling',
    text: 'There is no advertising, and your data is never sold. You can delete all of it in Settings.',
  },
}
